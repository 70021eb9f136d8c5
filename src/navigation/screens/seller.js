export const sellerScreens = [];
