import { VehicleDetailScreen } from './vehicle-detail-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VehicleDetail: { id: string };
    }
  }
}

export const vehicleDetailScreens = { VehicleDetail: { screen: VehicleDetailScreen } };
