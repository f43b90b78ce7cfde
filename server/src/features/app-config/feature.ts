import type { Feature } from '../../feature';

export const appConfigFeature: Feature = {
  registerRoutes(router, { settings }) {
    router.addRoute('GET /app-config', () => ({
      helpline: settings.HELPLINE,
      minimumAppVersion: settings.MINIMUM_APP_VERSION,
    }));
  },
};
