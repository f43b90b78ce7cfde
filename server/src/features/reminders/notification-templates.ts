import type { NotificationTemplates } from '@vos/domain/notifications/template';

export const reminderTemplates: NotificationTemplates = {};
