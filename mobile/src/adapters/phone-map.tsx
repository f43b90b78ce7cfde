import { SECOND_MS } from '@vos/domain/values/duration';
import type { Position } from '@vos/domain/values/position';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import type { MapViewProps } from '../ports/map';
import { useColors } from '../ui/theme';

const READY_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_SPAN_DEGREES = 0.05;
const SPAN_PADDING_FACTOR = 1.6;

function getEnclosingRegion(positions: Position[]): Region {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  const getCentre = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const getSpan = (values: number[]) =>
    Math.max((Math.max(...values) - Math.min(...values)) * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES);
  return {
    latitude: getCentre(latitudes),
    longitude: getCentre(longitudes),
    latitudeDelta: getSpan(latitudes),
    longitudeDelta: getSpan(longitudes),
  };
}

export function PhoneMap({ markers, focus, onMarkerPress, onFailure }: MapViewProps) {
  const colors = useColors();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = getEnclosingRegion(focus);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const reportFailure = useEffectEvent(onFailure);

  // The library has no error event: without Play services the map just never becomes ready.
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportFailure(), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  useEffect(() => {
    if (isReady)
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onMapReady={() => setIsReady(true)}
      scrollEnabled={Boolean(onMarkerPress)}
      zoomEnabled={Boolean(onMarkerPress)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {markers.map(({ id, lat, lng, title, isHighlighted = false }) => (
        <Marker
          // Android keeps a marker's first colour, so a change of highlight remounts it.
          key={`${id}:${isHighlighted}`}
          coordinate={{ latitude: lat, longitude: lng }}
          title={title}
          pinColor={isHighlighted ? colors.accent : colors.warning}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </MapView>
  );
}
