import { Type } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';

const AppConfig = Type.Object({
  helpline: Type.String(),
  minimumAppVersion: Type.String(),
});

export const appConfigContract = {
  'GET /app-config': {
    summary: 'Get the helpline number and the lowest supported app version',
    access: 'public',
    response: AppConfig,
  },
} satisfies Endpoints;
