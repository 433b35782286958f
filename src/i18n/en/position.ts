export const positionTexts = {};
