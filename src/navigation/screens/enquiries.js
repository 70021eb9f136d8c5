export const enquiriesScreens = [];
