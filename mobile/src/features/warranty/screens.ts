import { CheckoutScreen } from './checkout-screen';
import { PurchaseScreen } from './purchase-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      WarrantyCheckout: { vehicleId: string; planId: string };
      WarrantyPurchase: { id: string; shouldCharge?: boolean };
    }
  }
}

export const warrantyScreens = {
  WarrantyCheckout: { screen: CheckoutScreen, options: { animation: 'slide_from_bottom' } },
  WarrantyPurchase: { screen: PurchaseScreen },
} as const;
