export const customerScreens = [];
