import { maker } from '@vos/domain/maker';
import type { Feature } from '../../feature';

export const appConfigFeature: Feature = {
  registerRoutes(router, { settings }) {
    router.addRoute('GET /app-config', () => ({
      helpline: settings.HELPLINE ?? maker.helpline,
      minimumAppVersion: settings.MINIMUM_APP_VERSION,
    }));
  },
};
