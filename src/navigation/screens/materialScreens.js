export const materialScreens = [];
