export const photoScreens = [];
