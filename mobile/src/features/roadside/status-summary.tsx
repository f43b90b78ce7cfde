import type { RoadsideRequest } from '@vos/domain/roadside/contract';
import { getEta } from '@vos/domain/roadside/eta';
import type { RoadsideStatus } from '@vos/domain/roadside/requests';
import { SECOND_MS } from '@vos/domain/values/duration';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Truck from 'lucide-react-native/icons/truck';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useServerTime } from '../../api/use-server-time';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Row, Stack } from '../../ui/layout';
import { StatusChip, type StatusAppearance } from '../../ui/status-chip';
import { StepBar } from '../../ui/step-bar';
import { Text } from '../../ui/text';
import { statusStrings } from './status-strings';
import { roadsideStrings } from './strings';

const COUNTDOWN_INTERVAL_MS = 5 * SECOND_MS;
const STEPS: RoadsideStatus[] = ['OPEN', 'ASSIGNED', 'EN_ROUTE', 'RESOLVED'];

const APPEARANCES: Record<RoadsideStatus, StatusAppearance> = {
  OPEN: { icon: Hourglass, tone: 'warning' },
  ASSIGNED: { icon: UserCheck, tone: 'accent' },
  EN_ROUTE: { icon: Truck, tone: 'success' },
  RESOLVED: { icon: CircleCheck, tone: 'success' },
  CANCELLED: { icon: CircleX, tone: 'muted' },
};

function EtaCountdown({ request }: { request: RoadsideRequest }) {
  const t = useStrings(statusStrings);
  const { formatInstant } = useFormatters();
  const eta = getEta(request, useServerTime(COUNTDOWN_INTERVAL_MS));
  if (!eta) return null;

  const isLate = eta.state === 'late';
  return (
    <Stack>
      <Text variant="display" color={isLate ? 'warning' : 'accent'}>
        {t(`eta.${eta.state}`, { minutes: eta.minutesLeft })}
      </Text>
      <Text color="muted">
        {t(isLate ? 'wasExpected' : 'isExpected', { time: formatInstant(eta.arrivesAt, 'time') })}
      </Text>
    </Stack>
  );
}

/** The content of a request's card, on Home and on the status screen. */
export function StatusSummary({ request }: { request: RoadsideRequest }) {
  const t = useStrings(statusStrings);
  const translateRoadside = useStrings(roadsideStrings);
  const { status, issue, regNo, model } = request;

  return (
    <>
      <Row wrap gap="sm" justify="space-between">
        <StatusChip label={t(`${status}.label`)} {...APPEARANCES[status]} />
        <Text
          variant="caption"
          color="muted"
        >{`${translateRoadside(`issue.${issue}`)} · ${regNo ?? model}`}</Text>
      </Row>
      <Stack aria-live="polite">
        <Text variant="title">{t(`${status}.title`)}</Text>
        <Text color="muted">{t(`${status}.text`)}</Text>
      </Stack>
      <EtaCountdown request={request} />
      {STEPS.includes(status) && (
        <StepBar stepCount={STEPS.length} reachedCount={STEPS.indexOf(status) + 1} />
      )}
    </>
  );
}
