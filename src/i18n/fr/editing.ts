import type { editingTexts as englishTexts } from '@/i18n/en/editing';

export const editingTexts: typeof englishTexts = {
  errors: {
    minimumPoint: 'Un point garde son unique sommet. Supprimez le point depuis sa fiche.',
    minimumLine: 'Suppression impossible : minimum 2 sommets pour une ligne.',
    minimumPolygon: 'Suppression impossible : minimum 3 sommets pour une surface.',
    splitAtEnd: 'Sélectionnez un sommet entre les deux extrémités de la ligne.',
  },
};
