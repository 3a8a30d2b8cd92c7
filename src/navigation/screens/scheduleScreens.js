export const scheduleScreens = [];
