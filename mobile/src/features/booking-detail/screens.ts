import { BookingDetailScreen } from './booking-detail-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      BookingDetail: { id: string };
    }
  }
}

export const bookingDetailScreens = { BookingDetail: { screen: BookingDetailScreen } };
