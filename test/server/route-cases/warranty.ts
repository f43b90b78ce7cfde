export const warrantyRouteCases = {};
