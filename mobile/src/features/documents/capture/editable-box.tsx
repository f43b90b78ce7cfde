import type { Box, Rectangle } from '@vos/domain/documents/box';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, useColors } from '../../../ui/theme';
import { DragArea } from './drag-area';
import { moveBox, moveCorner, toBoxUnits, toScreenEdges, type Corner } from './edit-box';

interface EditableBoxProps {
  box: Box;
  frame: Rectangle;
  /** The corners that get a handle for resizing. */
  corners: Corner[];
  minSize?: number;
  style?: ViewStyle;
  /** Also called, with the unchanged box, when the box is touched. */
  onChange: (box: Box) => void;
}

/** The handles are siblings of the box, because Android delivers no touch outside a view's parent. */
export function EditableBox({ box, frame, corners, minSize, style, onChange }: EditableBoxProps) {
  const colors = useColors();
  const edges = toScreenEdges(box, frame);
  const { left, top, right, bottom } = edges;

  return (
    <>
      <DragArea
        style={[
          { left, top, width: right - left, height: bottom - top },
          { borderWidth: 2, borderColor: corners.length > 0 ? colors.accent : colors.outline },
          style,
        ]}
        onDragStart={() => {
          onChange(box);
          return (offset) => onChange(moveBox(box, toBoxUnits(offset, frame)));
        }}
      />
      {corners.map((corner) => (
        <DragArea
          key={corner.vertical + corner.horizontal}
          style={[styles.handle, { left: edges[corner.horizontal], top: edges[corner.vertical] }]}
          onDragStart={() => (offset) =>
            onChange(moveCorner(box, corner, toBoxUnits(offset, frame), minSize))
          }
        >
          <View
            style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.onAccent }]}
          />
        </DragArea>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
});
