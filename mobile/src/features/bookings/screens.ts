import { BookingListScreen } from './booking-list-screen';
import { DeliveryTrackingScreen } from './delivery-tracking-screen';
import { LinkBookingScreen } from './link-booking-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LinkBooking: undefined;
      BookingList: undefined;
      DeliveryTracking: { id: string };
    }
  }
}

export const bookingScreens = {
  LinkBooking: { screen: LinkBookingScreen },
  BookingList: { screen: BookingListScreen },
  DeliveryTracking: { screen: DeliveryTrackingScreen },
};
