import type { PropsWithChildren } from 'react';

export function UploadQueueProvider({ children }: PropsWithChildren) {
  return children;
}

export function useQueuedPhotoCount(): number {
  return 0;
}
