export const messageWrites = {};
