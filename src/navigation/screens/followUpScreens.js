export const followUpScreens = [];
