import { DeleteAccountScreen } from './delete-account-screen';
import { DownloadDataScreen } from './download-data-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DownloadData: undefined;
      DeleteAccount: undefined;
    }
  }
}

export const privacyScreens = {
  DownloadData: { screen: DownloadDataScreen },
  DeleteAccount: { screen: DeleteAccountScreen },
};
