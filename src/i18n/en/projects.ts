export const projectsTexts = {};
