import { useQuery } from '@tanstack/react-query';
import { fitSize } from '@vos/domain/documents/box';
import {
  QUALITY_SAMPLE_JPEG_QUALITY,
  QUALITY_SAMPLE_SIDE,
} from '@vos/domain/documents/photo-quality';
import type { DocumentType } from '@vos/domain/documents/requirements';
import type { LocalImage } from '../../../ports/image-editor';
import { useServices } from '../../../ports/services';
import { checkPhotoSample } from './check-photo-sample';

// A temporary file never changes, and its results must not outlive its screen.
const TEMPORARY_FILE_OPTIONS = {
  staleTime: 'static' as const,
  gcTime: 0,
  meta: { topics: [], isTransient: true },
};

export function usePhotoSize(uri: string) {
  const { imageEditor } = useServices();
  return useQuery({
    queryKey: ['photo-size', uri],
    queryFn: () => imageEditor.measureImage(uri),
    ...TEMPORARY_FILE_OPTIONS,
  });
}

/** Undefined for a good photo, and also while the check runs or if it fails: it never blocks. */
export function usePhotoFault(image: LocalImage, type: DocumentType) {
  const { imageEditor } = useServices();
  const { data } = useQuery({
    queryKey: ['photo-fault', image.uri],
    async queryFn() {
      const sample = await imageEditor.editImage(image.uri, {
        size: fitSize(image, QUALITY_SAMPLE_SIDE),
        format: 'jpeg',
        quality: QUALITY_SAMPLE_JPEG_QUALITY,
      });
      return { fault: checkPhotoSample(await imageEditor.readBytes(sample.uri)) };
    },
    ...TEMPORARY_FILE_OPTIONS,
  });

  // The sharpness threshold is for print. A face has softer edges.
  return type === 'PHOTO' && data?.fault === 'BLURRED' ? undefined : data?.fault;
}
