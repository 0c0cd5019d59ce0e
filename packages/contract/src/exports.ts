export const exportEndpoints = {};
