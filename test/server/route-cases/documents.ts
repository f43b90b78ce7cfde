export const documentRouteCases = {};
