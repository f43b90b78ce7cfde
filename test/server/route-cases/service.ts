export const serviceRouteCases = {};
