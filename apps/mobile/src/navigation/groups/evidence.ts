export const evidenceScreens = {};
