export const roadsideRouteCases = {};
