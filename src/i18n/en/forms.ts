export const formsTexts = {};
