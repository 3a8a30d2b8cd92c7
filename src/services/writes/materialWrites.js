export const materialWrites = {};
