export const tracksTexts = {};
