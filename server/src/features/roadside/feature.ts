import type { Feature } from '../../feature';

export const roadsideFeature: Feature = {};
