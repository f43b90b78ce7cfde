import { RoadsideSheet, type RoadsideSheetParams } from './roadside-sheet';
import { RoadsideStatusScreen, type RoadsideStatusParams } from './roadside-status-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RoadsideSheet: RoadsideSheetParams;
      RoadsideStatus: RoadsideStatusParams;
    }
  }
}

export const roadsideScreens = {
  RoadsideSheet: {
    screen: RoadsideSheet,
    options: { presentation: 'transparentModal', animation: 'none' } as const,
  },
  RoadsideStatus: { screen: RoadsideStatusScreen },
};
