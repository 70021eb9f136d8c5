export const visualizerScreens = [];
