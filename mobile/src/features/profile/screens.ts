import { ConfirmEmailScreen } from './confirm-email-screen';
import { EditEmailScreen } from './edit-email-screen';
import { EditNameScreen } from './edit-name-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EditName: undefined;
      EditEmail: undefined;
      ConfirmEmail: { email: string; resendTime: number };
    }
  }
}

export const profileScreens = {
  EditName: { screen: EditNameScreen },
  EditEmail: { screen: EditEmailScreen },
  ConfirmEmail: { screen: ConfirmEmailScreen },
};
