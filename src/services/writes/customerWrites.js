export const customerWrites = {};
