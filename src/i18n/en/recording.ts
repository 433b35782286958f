export const recordingTexts = {};
