import type { Capture } from './capture/capture-document';
import { CropScreen } from './capture/crop-screen';
import { PreviewScreen, type Preview } from './capture/preview-screen';
import { DocumentViewsScreen } from './document-views-screen';
import { DocumentsScreen } from './documents-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Documents: { id: string };
      DocumentViews: { id: string };
      DocumentCrop: Capture;
      DocumentPreview: Preview;
    }
  }
}

// On iOS, dragging a box to the right would otherwise swipe the screen away.
const EDITOR_OPTIONS = { gestureEnabled: false };

export const documentScreens = {
  Documents: { screen: DocumentsScreen },
  DocumentViews: { screen: DocumentViewsScreen },
  DocumentCrop: { screen: CropScreen, options: EDITOR_OPTIONS },
  DocumentPreview: { screen: PreviewScreen, options: EDITOR_OPTIONS },
};
