export const roadsideScreens = {};
