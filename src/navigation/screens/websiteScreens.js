export const websiteScreens = [];
