export const queryTexts = {};
