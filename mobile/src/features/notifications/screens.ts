export const notificationScreens = {};
