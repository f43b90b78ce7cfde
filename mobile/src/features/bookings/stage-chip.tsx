import type { BookingStage } from '@vos/domain/bookings/stages';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import { useStrings } from '../../i18n/use-strings';
import { StatusChip, type StatusAppearance } from '../../ui/status-chip';
import { bookingStrings } from './strings';

const APPEARANCES: Record<BookingStage, StatusAppearance> = {
  BOOKED: { icon: BookmarkCheck, tone: 'accent' },
  DOCUMENTS: { icon: FileText, tone: 'accent' },
  ALLOTTED: { icon: CarFront, tone: 'accent' },
  INVOICED: { icon: ReceiptText, tone: 'accent' },
  IN_TRANSIT: { icon: Truck, tone: 'accent' },
  READY: { icon: KeyRound, tone: 'success' },
  DELIVERED: { icon: CircleCheck, tone: 'success' },
  CANCELLED: { icon: CircleX, tone: 'muted' },
};

export function StageChip({ stage }: { stage: BookingStage }) {
  const t = useStrings(bookingStrings);
  return <StatusChip label={t(`stage.${stage}`)} {...APPEARANCES[stage]} />;
}
