import type { Rectangle, Size } from '@vos/domain/documents/box';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/use-strings';
import type { LocalImage } from '../../../ports/image-editor';
import { MIN_TOUCH_SIZE, useColors } from '../../../ui/theme';
import { captureStrings } from './strings';

interface PhotoCanvasProps {
  image: LocalImage;
  quarterTurns?: number;
  /** Draws over the photo, given where the turned photo lies within the canvas. */
  children?: (frame: Rectangle) => ReactNode;
}

/** Leaves half a touch target on each side, for the handles at the photo's corners. */
function centreImage(image: Size, canvas: Size): Rectangle {
  const scale = Math.min(
    (canvas.width - MIN_TOUCH_SIZE) / image.width,
    (canvas.height - MIN_TOUCH_SIZE) / image.height,
  );
  const width = image.width * scale;
  const height = image.height * scale;
  return { x: (canvas.width - width) / 2, y: (canvas.height - height) / 2, width, height };
}

function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

export function PhotoCanvas({ image, quarterTurns = 0, children }: PhotoCanvasProps) {
  const t = useStrings(captureStrings);
  const backgroundColor = useColors().mutedTint;
  const [size, setSize] = useState<Size>();
  const frame = size && centreImage(rotateSize(image, quarterTurns), size);

  return (
    <View
      style={[styles.canvas, { backgroundColor }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {frame && (
        <Image
          accessible
          aria-label={t('photoLabel')}
          source={{ uri: image.uri }}
          // Android would otherwise keep all of the camera's pixels in memory.
          resizeMethod="resize"
          style={[
            styles.photo,
            rotateSize(frame, quarterTurns),
            { transform: [{ rotate: `${quarterTurns * 90}deg` }] },
          ]}
        />
      )}
      {frame && children?.(frame)}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // Transparent pixels are stored as white.
  photo: { backgroundColor: 'white' },
});
