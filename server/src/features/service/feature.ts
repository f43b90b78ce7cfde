import type { Feature } from '../../feature';

export const serviceFeature: Feature = {};
