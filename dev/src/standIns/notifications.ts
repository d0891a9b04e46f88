export const standInNotifications = {};
