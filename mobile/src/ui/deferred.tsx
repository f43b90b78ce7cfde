import { useEffect, useState, type PropsWithChildren } from 'react';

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

/** Mounts `children` after the first paint. For pictures, maps and the lower sections of a screen. */
export function Deferred({ children }: PropsWithChildren) {
  return useHasPainted() ? children : null;
}
