import { Type, type Static } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { Page, PageQuery } from '../http/page';
import { Id, IdParams, StringEnum, Timestamp } from '../http/schemas';
import { NOTIFICATION_CATEGORIES } from './categories';
import { NOTIFICATION_SCREENS } from './target';

const Notification = Type.Object({
  id: Id,
  category: StringEnum(NOTIFICATION_CATEGORIES),
  title: Type.String(),
  body: Type.String(),
  data: Type.Object({ screen: StringEnum(NOTIFICATION_SCREENS), id: Id }),
  createdAt: Timestamp,
  isRead: Type.Boolean(),
});
export type Notification = Static<typeof Notification>;

export const homeNotificationFields = { hasUnreadNotifications: Type.Boolean() };

export const notificationContract = {
  'GET /notifications': {
    summary: "List the inbox in the customer's language, newest first",
    query: PageQuery,
    response: Page(Notification),
  },
  'GET /notifications/:id': {
    summary: 'Get the notification that a live hint named',
    params: IdParams,
    response: Notification,
  },
  'PUT /notifications/:id/read': {
    summary: 'Mark a notification as read, optionally with all older ones',
    params: IdParams,
    body: Type.Object({ includeOlder: Type.Optional(Type.Boolean()) }),
  },
  'PUT /me/push-token': {
    summary: "Register this device's push token until the session ends",
    body: Type.Object({ pushToken: Type.String({ pattern: '^[!-~]{1,512}$' }) }),
  },
} satisfies Endpoints;
