import { RoadsideStatusScreen, type RoadsideStatusParams } from './roadside-status-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RoadsideStatus: RoadsideStatusParams;
    }
  }
}

export const roadsideScreens = { RoadsideStatus: { screen: RoadsideStatusScreen } };
