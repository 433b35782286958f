export const rastersTexts = {};
