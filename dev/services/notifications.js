export const createNotificationsServices = () => ({});
