export const followUpWrites = {};
