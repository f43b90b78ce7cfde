declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Documents: { id: string };
    }
  }
}

export const documentScreens = {};
