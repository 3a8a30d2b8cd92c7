export const photoWrites = {};
