export const quoteWrites = {};
