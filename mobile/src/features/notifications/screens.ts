import { InboxScreen } from './inbox-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Inbox: undefined;
    }
  }
}

export const notificationScreens = { Inbox: { screen: InboxScreen } };
