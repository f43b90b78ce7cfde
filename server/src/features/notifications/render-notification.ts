import type { NotificationTemplates } from '@vos/domain/notifications/template';
import type { Language } from '@vos/domain/values/language';
import { bookingTemplates } from '../bookings/notification-templates';
import { documentTemplates } from '../documents/notification-templates';
import { reminderTemplates } from '../reminders/notification-templates';
import { roadsideTemplates } from '../roadside/notification-templates';
import { serviceTemplates } from '../service/notification-templates';
import { warrantyTemplates } from '../warranty/notification-templates';
import type { notifications } from './tables';

const templates: NotificationTemplates = {
  ...bookingTemplates,
  ...documentTemplates,
  ...serviceTemplates,
  ...roadsideTemplates,
  ...warrantyTemplates,
  ...reminderTemplates,
};

type StoredNotification = Pick<typeof notifications.$inferSelect, 'kind' | 'params' | 'targetId'>;

export function renderNotification(
  { kind, params, targetId }: StoredNotification,
  language: Language,
) {
  const render = templates[kind];
  if (!render) throw new Error(`No template for notification kind ${kind}`);
  const { category, screen, text } = render(params as never);
  return { category, ...text[language], data: { screen, id: targetId } };
}
