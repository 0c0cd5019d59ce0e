export const bulkImportScreens = {};
