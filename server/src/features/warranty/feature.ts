import type { Feature } from '../../feature';

export const warrantyFeature: Feature = {};
