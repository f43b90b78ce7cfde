import type { MapViewProps } from '@vos/mobile/src/ports/map';
import { lazy, Suspense } from 'react';

// Loaded on first use, as a phone's native map is, so that it adds nothing to the launch.
const LeafletMap = lazy(() => import('./leaflet-map'));

export function BrowserMap(props: MapViewProps) {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
