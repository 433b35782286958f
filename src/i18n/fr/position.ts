import type { positionTexts as englishTexts } from '@/i18n/en/position';

export const positionTexts: typeof englishTexts = {
  source: { phone: 'GPS du téléphone', mocked: 'Position fictive' },
  fixType: {
    none: 'Sans position',
    autonomous: 'Autonome',
    dgnss: 'DGNSS',
    rtkFloat: 'RTK flottant',
    rtkFixed: 'RTK fixe',
  },
};
