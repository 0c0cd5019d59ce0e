export const linkImportScreens = {};
