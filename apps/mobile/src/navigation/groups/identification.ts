export const identificationScreens = {};
