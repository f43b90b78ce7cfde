import type { PurchaseStatus } from '@vos/domain/warranty/purchase';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { StatusAppearance } from '../../ui/status-chip';

export const STATUS_APPEARANCES: Record<PurchaseStatus, StatusAppearance> = {
  PENDING: { icon: Clock, tone: 'warning' },
  ACTIVE: { icon: ShieldCheck, tone: 'success' },
  FAILED: { icon: CircleX, tone: 'error' },
  REFUNDED: { icon: Undo2, tone: 'muted' },
};
