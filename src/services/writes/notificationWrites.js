export const notificationWrites = {};
