import type { AppointmentStatus } from '@vos/domain/service/appointment';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useStrings } from '../../../i18n/use-strings';
import { StatusChip, type StatusAppearance } from '../../../ui/status-chip';
import { serviceStrings } from '../strings';

const APPEARANCES: Record<AppointmentStatus, StatusAppearance> = {
  REQUESTED: { icon: Clock, tone: 'accent' },
  CONFIRMED: { icon: CalendarCheck, tone: 'success' },
  COMPLETED: { icon: CircleCheck, tone: 'success' },
  CANCELLED: { icon: CircleX, tone: 'muted' },
  NO_SHOW: { icon: CalendarX, tone: 'warning' },
};

export function AppointmentChip({ status }: { status: AppointmentStatus }) {
  const t = useStrings(serviceStrings);
  return <StatusChip label={t(`status.${status}`)} {...APPEARANCES[status]} />;
}
