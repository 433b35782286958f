export const templatesTexts = {};
