export const formatsTexts = {};
