export const serviceScreens = {};
