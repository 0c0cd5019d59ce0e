export const discoverEndpoints = {};
