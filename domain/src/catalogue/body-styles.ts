export const BODY_STYLES = ['HATCHBACK', 'SEDAN', 'SUV'] as const;

export type BodyStyle = (typeof BODY_STYLES)[number];
