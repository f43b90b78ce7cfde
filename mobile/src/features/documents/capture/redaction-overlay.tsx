import type { Rectangle } from '@vos/domain/documents/box';
import { DragArea } from './drag-area';
import { BOTTOM_RIGHT, spanBox, toBoxUnits } from './edit-box';
import { EditableBox } from './editable-box';
import { addBox, replaceBox, type RedactionProps } from './redaction';

/** A drag on the photo draws a box, and a drag on a box moves it. */
export function RedactionOverlay({
  frame,
  redaction,
  onChange,
}: RedactionProps & { frame: Rectangle }) {
  return (
    <>
      <DragArea
        style={{ left: frame.x, top: frame.y, width: frame.width, height: frame.height }}
        onDragStart={(start) => (offset) => {
          const box = spanBox(toBoxUnits(start, frame), toBoxUnits(offset, frame));
          onChange(box ? addBox(redaction, box) : redaction);
        }}
      />
      {redaction.boxes.map((box, index) => (
        <EditableBox
          key={index}
          box={box}
          frame={frame}
          corners={index === redaction.selectedIndex ? [BOTTOM_RIGHT] : []}
          style={{ backgroundColor: 'black' }}
          onChange={(changed) => onChange(replaceBox(redaction, index, changed))}
        />
      ))}
    </>
  );
}
