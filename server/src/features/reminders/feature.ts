import type { Feature } from '../../feature';

export const reminderFeature: Feature = {};
