import type { mapTexts as englishTexts } from '@/i18n/en/map';

export const mapTexts: typeof englishTexts = {
  title: 'Carte',
  query: 'Requête',
  export: 'Exporter',
  importFile: 'Importer un fichier',
  projectSettings: 'Réglages du projet',
  followPosition: 'Suivre ma position',
  waitingForPosition: 'La carte se centrera sur vous dès qu’une position sera disponible.',
  resetNorth: 'Orienter la carte au nord',
  matchCount_one: '{{count}} résultat',
  matchCount_other: '{{count, integer}} résultats',
  clearMatches: 'Effacer les résultats surlignés',
  activeLayer: {
    title: 'Couche active',
    hint: 'Elle reçoit les nouveaux objets de son type.',
    choose: 'Choisir une couche',
    empty: 'Ce projet n’a aucune couche de saisie.',
  },
};
