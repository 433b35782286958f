export const reportTexts = {};
