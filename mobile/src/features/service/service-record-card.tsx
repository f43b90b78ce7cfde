import { SERVICE_TYPE_NAMES } from '@vos/domain/service/appointment';
import type { ServiceRecord } from '@vos/domain/service/schemas';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

export function ServiceRecordCard({ record }: { record: ServiceRecord }) {
  const typeNames = useStrings(SERVICE_TYPE_NAMES);
  const { formatInstant, formatKilometres } = useFormatters();

  return (
    <Card>
      <Stack accessible gap="xs">
        <Row wrap justify="space-between" style={{ columnGap: spacing.md }}>
          <Text variant="label">{typeNames[record.serviceType]}</Text>
          <Text color="muted">{formatInstant(record.slotStart, 'date')}</Text>
        </Row>
        {record.workDone ? <Text>{record.workDone}</Text> : null}
        <Text variant="caption" color="muted">
          {`${formatKilometres(record.finalOdometerKm)} · ${record.centreName}`}
        </Text>
      </Stack>
    </Card>
  );
}
