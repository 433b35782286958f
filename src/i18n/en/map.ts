export const mapTexts = {};
