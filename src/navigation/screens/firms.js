export const firmsScreens = [];
