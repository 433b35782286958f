import type { geodesyTexts as englishTexts } from '@/i18n/en/geodesy';

export const geodesyTexts: typeof englishTexts = {
  defaultLayers: { point: 'Points', line: 'Lignes', polygon: 'Surfaces' },
  defaultForm: {
    title: 'Levé général',
    name: 'Nom',
    condition: 'État',
    good: 'Bon',
    fair: 'Moyen',
    poor: 'Mauvais',
    width: 'Largeur',
    comment: 'Remarque',
  },
  errors: {
    invalidGtx: 'Ce fichier n’est pas une grille de géoïde au format GTX, ou il est endommagé.',
  },
};
