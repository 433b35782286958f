export const crsTexts = {};
