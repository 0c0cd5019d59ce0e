export const membershipEndpoints = {};
