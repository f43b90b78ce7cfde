import type { MapViewProps } from '@vos/mobile/src/ports/map';
import { useColors } from '@vos/mobile/src/ui/theme';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useColorScheme } from 'react-native';
import { addBaseLayer } from './map-base-layer';

function createPinIcon(color: string): L.DivIcon {
  return L.divIcon({
    className: '',
    iconSize: [28, 36],
    iconAnchor: [14, 36],
    html: `<svg viewBox="0 0 28 36" aria-hidden="true">
      <path d="M14 35C8 26 1 21 1 14a13 13 0 0 1 26 0c0 7-7 12-13 21z" fill="${color}" stroke="#fff" stroke-width="1.5"/>
      <circle cx="14" cy="14" r="4.5" fill="#fff"/></svg>`,
  });
}

export default function LeafletMap({ markers, focus, onMarkerPress }: MapViewProps) {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(undefined);
  const isInteractive = Boolean(onMarkerPress);
  const bounds = L.latLngBounds(focus);
  const boundsKey = bounds.toBBoxString();

  const fitFocus = useEffectEvent(() =>
    mapRef.current?.fitBounds(bounds, { padding: [48, 48], maxZoom: 11, animate: false }),
  );
  const pressMarker = useEffectEvent((id: string) => onMarkerPress?.(id));

  useEffect(() => {
    if (!containerRef.current) return;
    const map = L.map(containerRef.current, {
      zoomControl: false,
      zoomAnimation: false,
      dragging: isInteractive,
      scrollWheelZoom: isInteractive,
      touchZoom: isInteractive,
    });
    mapRef.current = map;
    fitFocus();
    addBaseLayer(map, isDark);
    return () => void map.remove();
  }, [isInteractive, isDark]);

  useEffect(() => void fitFocus(), [boundsKey]);

  useEffect(() => {
    const pins = markers.map(({ id, lat, lng, title, isHighlighted }) => {
      const icon = createPinIcon(isHighlighted ? colors.accent : colors.outline);
      return L.marker([lat, lng], { title, icon, zIndexOffset: isHighlighted ? 1000 : 0 }).on(
        'click',
        () => pressMarker(id),
      );
    });
    const layer = L.layerGroup(pins);
    mapRef.current?.addLayer(layer);
    return () => void layer.remove();
  }, [markers, colors, isInteractive]);

  return (
    <div
      ref={containerRef}
      style={{ position: 'absolute', inset: 0, background: isDark ? '#121C24' : '#CFE0E8' }}
    />
  );
}
