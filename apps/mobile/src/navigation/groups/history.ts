export const historyTabs = {};
