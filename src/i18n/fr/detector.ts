import type { detectorTexts as englishTexts } from '@/i18n/en/detector';

export const detectorTexts: typeof englishTexts = {
  depthValue: 'Profondeur {{depth}}',
  noDepth: 'Profondeur non mesurée',
  signal: 'Signal',
  enterDepth: 'Saisir une profondeur',
  clearDepthHint: 'Saisissez 0 pour la marquer comme non mesurée.',
  lastVertexDepth: 'Profondeur au dernier sommet',
  vertex: 'Sommet {{number}}',
  usage:
    'Quand une carte est ouverte, chaque mesure enregistre un point à votre position, ou ajoute un sommet à la ligne en cours.',
  profile: {
    title: 'Profil en long',
    chart: 'Graphique du terrain et du réseau enterré',
    caption_one: 'Réseau sous le terrain : {{count}} mesure sur {{length}}',
    caption_other: 'Réseau sous le terrain : {{count, integer}} mesures sur {{length}}',
    minimum: 'Prof. min.',
    mean: 'Moyenne',
    maximum: 'Prof. max.',
  },
  kept: {
    title_one: '{{count}} mesure à placer',
    title_other: '{{count, integer}} mesures à placer',
    hint_one: 'Revenez là où vous l’avez prise',
    hint_other: 'Revenez à l’endroit de la plus ancienne',
    place: 'Placer ici',
    attach: 'Rattacher au dernier sommet',
    discardTitle: 'Abandonner cette mesure ?',
    discardMessage: 'Elle ne pourra pas être récupérée.',
  },
  errors: {
    editPending:
      'Cet objet a une modification en cours. Reprenez-la ou abandonnez-la d’abord sur la carte.',
    noVertex: 'Ajoutez d’abord un sommet.',
  },
};
