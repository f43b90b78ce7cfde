export const DELIVERY_LEGS = ['FACTORY', 'STOCKYARD', 'DEALER', 'CUSTOMER'] as const;

export type DeliveryLeg = (typeof DELIVERY_LEGS)[number];
