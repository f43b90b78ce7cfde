import { memo } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { spacing } from './theme';

/** A label and its value on one line, or on two when they do not fit. */
export const DetailRow = memo(function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}) {
  return (
    <Row accessible wrap justify="space-between" style={{ columnGap: spacing.lg }}>
      <Text color="muted">{label}</Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </Row>
  );
});
