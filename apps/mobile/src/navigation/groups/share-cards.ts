export const shareCardScreens = {};
