import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** Calls `callback` once a frame has been drawn. Returns a function that cancels. */
function runAfterPaint(callback: () => void): () => void {
  // The first callback precedes the next frame, and the second follows it.
  let requestId = requestAnimationFrame(() => {
    requestId = requestAnimationFrame(callback);
  });
  return () => cancelAnimationFrame(requestId);
}

/** False until a frame has been drawn. A `useDeferredValue` render can run before that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => runAfterPaint(() => setHasPainted(true)), []);
  return hasPainted;
}

/** False until the work that follows the first paint is done. A tap interrupts the resulting render. */
export function useHasIdled(): boolean {
  const [hasIdled, setHasIdled] = useState(false);

  useEffect(() => {
    let cancel = runAfterPaint(() => {
      const requestId = requestIdleCallback(() => startTransition(() => setHasIdled(true)));
      cancel = () => cancelIdleCallback(requestId);
    });
    return () => cancel();
  }, []);

  return hasIdled;
}

/** Mounts `children` after the first paint. For pictures, maps and the lower sections of a screen. */
export function Deferred({ children }: PropsWithChildren) {
  return useHasPainted() ? children : null;
}
