import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { ImageEditor } from '../ports/image-editor';
import { deleteCacheDirectory } from './delete-cache-directory';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Releases the native bitmaps at once: 12 megapixels take 48 MB, which the JS heap does not count. */
async function renderImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

export const phoneImageEditor: ImageEditor = {
  async measureImage(uri) {
    return renderImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({
      width,
      height,
    }));
  },

  async editImage(uri, { crop, size, clockwiseDegrees, format, quality }) {
    const context = ImageManipulator.manipulate(uri);
    if (crop)
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    context.resize(size);
    if (clockwiseDegrees) context.rotate(clockwiseDegrees);

    const saved = await renderImage(context, (image) =>
      image.saveAsync({ format: SAVE_FORMATS[format], compress: quality }),
    );
    return { uri: saved.uri, width: saved.width, height: saved.height };
  },

  readBytes: async (uri) => new File(uri).bytes(),

  deleteTemporaryFiles: () => deleteCacheDirectory('ImageManipulator'),
};
