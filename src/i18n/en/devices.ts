export const devicesTexts = {};
