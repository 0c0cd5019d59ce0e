export const helpScreens = {};
