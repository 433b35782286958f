export const offsetTexts = {};
