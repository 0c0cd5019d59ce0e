export const discoverTabs = {};
export const discoverScreens = {};
