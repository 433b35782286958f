export const featuresTexts = {};
