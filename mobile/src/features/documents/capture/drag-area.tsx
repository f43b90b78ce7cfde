import { useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Point } from './edit-box';

/** Gets the distance from where the drag started, in screen pixels. */
type DragListener = (offset: Point) => void;

interface DragAreaProps extends ViewProps {
  /** Gets the touched point within the area. */
  onDragStart: (start: Point) => DragListener;
}

export function DragArea({ onDragStart, style, ...props }: DragAreaProps) {
  const drag = useRef<{ pageX: number; pageY: number; listener: DragListener }>(undefined);

  return (
    <View
      {...props}
      style={[{ position: 'absolute' }, style]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
        drag.current = { pageX, pageY, listener: onDragStart({ x: locationX, y: locationY }) };
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
        drag.current?.listener({ x: pageX - drag.current.pageX, y: pageY - drag.current.pageY })
      }
    />
  );
}
