export const pieceScreens = {};
