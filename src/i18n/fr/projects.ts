import type { projectsTexts as englishTexts } from '@/i18n/en/projects';

export const projectsTexts: typeof englishTexts = {};
