import type { Position } from '@vos/domain/values/position';

export interface MapMarker extends Position {
  id: string;
  title: string;
  isHighlighted?: boolean;
}

/** The map fills its parent. */
export interface MapViewProps {
  markers: MapMarker[];
  /** The positions that the viewport encloses; at least one. */
  focus: Position[];
  /** Without it the map ignores gestures, so that the screen scrolls over it. */
  onMarkerPress?: (id: string) => void;
  onFailure: () => void;
}
