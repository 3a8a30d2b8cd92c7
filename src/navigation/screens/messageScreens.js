export const messageScreens = [];
