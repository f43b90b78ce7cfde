import { getDueStatus } from '@vos/domain/service/due-status';
import type { ServiceDue } from '@vos/domain/service/schemas';
import { MINUTE_MS } from '@vos/domain/values/duration';
import Wrench from 'lucide-react-native/icons/wrench';
import { useServerTime } from '../../api/use-server-time';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { ListRow } from '../../ui/list-row';
import { serviceStrings } from './strings';

export function ServiceDueRow({
  serviceDue: { dueOn, dueKm, isEstimate },
}: {
  serviceDue: ServiceDue;
}) {
  const t = useStrings(serviceStrings);
  const { formatDate, formatKilometres } = useFormatters();
  const status = getDueStatus(dueOn, useServerTime(MINUTE_MS));
  const values = { date: formatDate(dueOn), distance: formatKilometres(dueKm) };

  return (
    <ListRow
      icon={Wrench}
      tone={status === 'LATER' ? 'muted' : 'warning'}
      title={t(`due.${status}`)}
      subtitle={t(isEstimate ? 'dueByDistance' : 'dueByDate', values)}
    />
  );
}
