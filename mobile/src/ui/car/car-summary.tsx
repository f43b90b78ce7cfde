import type { BodyStyle } from '@vos/domain/catalogue/body-styles';
import type { ReactNode } from 'react';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { spacing } from '../theme';
import { CarPicture } from './car-picture';

interface CarSummaryProps {
  car: { model: string; variant: string; colour: string; bodyStyle: BodyStyle };
  /** Beside the model's name, such as a status chip. */
  badge: ReactNode;
  titleVariant?: 'title' | 'display';
}

/** The picture and name with which a booking or a vehicle leads. */
export function CarSummary({ car, badge, titleVariant = 'title' }: CarSummaryProps) {
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Row wrap justify="space-between" style={{ columnGap: spacing.md }}>
          <Text variant={titleVariant}>{car.model}</Text>
          <Stack style={{ maxWidth: '100%' }}>{badge}</Stack>
        </Row>
        <Text color="muted">{[car.variant, car.colour].filter(Boolean).join(' · ')}</Text>
      </Stack>
      <CarPicture bodyStyle={car.bodyStyle} colour={car.colour} />
    </Stack>
  );
}
