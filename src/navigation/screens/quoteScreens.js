export const quoteScreens = [];
