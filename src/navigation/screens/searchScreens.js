export const searchScreens = [];
