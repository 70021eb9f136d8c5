export const adminScreens = [];
