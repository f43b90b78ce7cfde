import type { NotificationCategory } from '@vos/domain/notifications/categories';
import type { Notification } from '@vos/domain/notifications/contract';
import Bell from 'lucide-react-native/icons/bell';
import CarFront from 'lucide-react-native/icons/car-front';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { PropsWithChildren } from 'react';
import { IconBadge, type IconGlyph } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Reminders, and categories newer than this app version, get a bell. */
const CATEGORY_ICONS: Partial<Record<NotificationCategory, IconGlyph>> = {
  ORDER: CarFront,
  DOCUMENTS: FileText,
  SERVICE: Wrench,
  ROADSIDE: LifeBuoy,
  WARRANTY: ShieldCheck,
};

export function NotificationSummary({
  notification: { category, title, body, isRead },
  children,
}: PropsWithChildren<{ notification: Notification }>) {
  return (
    <Row gap="md" align="flex-start">
      <IconBadge glyph={CATEGORY_ICONS[category] ?? Bell} tone={isRead ? 'muted' : 'accent'} />
      <Stack fill gap="xs">
        <Stack>
          <Text variant="label">{title}</Text>
          <Text color={isRead ? 'muted' : 'text'}>{body}</Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}
