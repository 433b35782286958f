export const detectorTexts = {};
