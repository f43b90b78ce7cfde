import type { BodyStyle } from '@vos/domain/catalogue/body-styles';
import { memo } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Deferred } from '../deferred';
import { CarDrawing } from './car-drawing';

interface CarPictureProps {
  bodyStyle: BodyStyle;
  colour: string;
  width?: DimensionValue;
}

/**
 * Decorative: the text beside it names the model and the colour. The drawing has about as many views
 * as the rest of a screen, so it fills its reserved space after the first paint.
 */
export const CarPicture = memo(function CarPicture({ width = '100%', ...car }: CarPictureProps) {
  return (
    <View aria-hidden style={[{ width }, styles.frame]}>
      <Deferred>
        <CarDrawing {...car} />
      </Deferred>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { maxWidth: 440, aspectRatio: 640 / 230, alignSelf: 'center' },
});
