import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapViewProps } from '../ports/map';
import { useServices } from '../ports/services';
import { Deferred } from './deferred';

interface MapAreaProps extends Omit<MapViewProps, 'onFailure'> {
  label: string;
  style: StyleProp<ViewStyle>;
  /** Replaces the map when the build has none, or when it fails. */
  fallback: ReactNode;
}

export function MapArea({ label, style, fallback, ...props }: MapAreaProps) {
  const { MapView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (!MapView || hasFailed) return fallback;

  return (
    <ErrorBoundary fallback={fallback}>
      <View role="region" aria-label={label} style={style}>
        <Deferred>
          <MapView {...props} onFailure={() => setHasFailed(true)} />
        </Deferred>
      </View>
    </ErrorBoundary>
  );
}
