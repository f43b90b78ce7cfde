import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` after the first paint. For the sections below the fold of a long screen. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
