export const jobScreens = [];
