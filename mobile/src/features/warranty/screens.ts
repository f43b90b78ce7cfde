export const warrantyScreens = {};
