export const geodesyTexts = {};
