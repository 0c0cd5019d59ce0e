export const membershipScreens = {};
