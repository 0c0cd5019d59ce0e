export const shareCardEndpoints = {};
