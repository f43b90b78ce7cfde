import { Type } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';

export const homeNotificationFields = {};

export const notificationContract = {
  'PUT /me/push-token': {
    summary: "Register this device's push token until the session ends",
    body: Type.Object({ pushToken: Type.String({ pattern: '^[!-~]{1,512}$' }) }),
  },
} satisfies Endpoints;
