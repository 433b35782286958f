export const backgroundsTexts = {};
