import { AppointmentDetailScreen } from './appointment/appointment-detail-screen';
import { RescheduleScreen } from './appointment/reschedule-screen';
import { BookServiceScreen } from './book-service-screen';
import { ServiceHistoryScreen } from './service-history-screen';
import { WaitingListEntryScreen } from './waiting-list-entry-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      BookService: { vehicleId: string };
      AppointmentDetail: { id: string };
      Reschedule: { id: string };
      ServiceHistory: { vehicleId: string };
      WaitingListEntry: { id: string };
    }
  }
}

export const serviceScreens = {
  BookService: { screen: BookServiceScreen },
  AppointmentDetail: { screen: AppointmentDetailScreen },
  Reschedule: { screen: RescheduleScreen },
  ServiceHistory: { screen: ServiceHistoryScreen },
  WaitingListEntry: { screen: WaitingListEntryScreen },
};
