import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** False until a frame has been drawn. A `useDeferredValue` render can run before that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    // The first callback precedes the next frame, and the second follows it.
    let requestId = requestAnimationFrame(() => {
      requestId = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(requestId);
  }, []);

  return hasPainted;
}

/** False until the renders that follow the first paint are done. A tap interrupts the resulting render. */
export function useHasIdled(): boolean {
  const hasPainted = useHasPainted();
  const [hasIdled, setHasIdled] = useState(false);

  useEffect(() => {
    if (!hasPainted) return;
    const requestId = requestIdleCallback(() => startTransition(() => setHasIdled(true)));
    return () => cancelIdleCallback(requestId);
  }, [hasPainted]);

  return hasIdled;
}

/** Mounts `children` after the first paint. For pictures, maps and the lower sections of a screen. */
export function Deferred({ children }: PropsWithChildren) {
  return useHasPainted() ? children : null;
}
