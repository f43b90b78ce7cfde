import type { Box, Rectangle } from '@vos/domain/documents/box';
import { View, type ViewStyle } from 'react-native';
import { useColors } from '../../../ui/theme';
import { CORNERS, toScreenEdges } from './edit-box';
import { EditableBox } from './editable-box';

const MIN_CROP_SIZE = 150;

interface CropOverlayProps {
  crop: Box;
  frame: Rectangle;
  onChange: (crop: Box) => void;
}

export function CropOverlay({ crop, frame, onChange }: CropOverlayProps) {
  const backgroundColor = useColors().scrim;
  const { left, top, right, bottom } = toScreenEdges(crop, frame);
  const outsideAreas: ViewStyle[] = [
    { left: 0, right: 0, top: 0, height: top },
    { left: 0, right: 0, top: bottom, bottom: 0 },
    { left: 0, width: left, top, height: bottom - top },
    { left: right, right: 0, top, height: bottom - top },
  ];

  return (
    <>
      {outsideAreas.map((area, index) => (
        <View key={index} style={[area, { position: 'absolute', backgroundColor }]} />
      ))}
      <EditableBox
        box={crop}
        frame={frame}
        corners={CORNERS}
        minSize={MIN_CROP_SIZE}
        onChange={onChange}
      />
    </>
  );
}
