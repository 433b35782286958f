export const gasTexts = {};
