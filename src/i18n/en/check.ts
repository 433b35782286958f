export const checkTexts = {};
