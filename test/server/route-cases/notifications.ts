export const notificationRouteCases = {};
