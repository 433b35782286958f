import type { editingTexts as englishTexts } from '@/i18n/en/editing';

export const editingTexts: typeof englishTexts = {
  title: 'Géométrie',
  action: 'Géométrie',
  actionLabel: 'Modifier la géométrie',
  hint: 'Appui long pour déplacer',
  pointHint: 'Appui long pour déplacer',
  redo: 'Rétablir',
  vertex: {
    position: 'Sommet {{number, integer}} sur {{total, integer}}',
    previous: 'Sommet précédent',
    next: 'Sommet suivant',
  },

  actions: {
    move: 'Déplacer',
    remeasure: 'GNSS',
    remeasureLabel: 'Relever au GNSS',
    insert: 'Insérer',
    insertLabel: 'Insérer un sommet au milieu',
    split: 'Couper',
    delete: 'Retirer',
    deleteLabel: 'Retirer le sommet',
  },
  move: {
    title: 'Déplacer le sommet {{number, integer}}',
    shift: 'Décalage',
    confirm: 'Déplacer ici',
  },
  remeasure: { title: 'Relever le sommet {{number, integer}}' },
  split: 'Enregistrer crée {{count}} lignes aux mêmes attributs.',
  saved: 'Géométrie enregistrée',
  continueLine: {
    action: 'Continuer',
    title: 'Continuer la ligne',
    start: 'Depuis le début',
    end: 'Depuis la fin',
    distance: 'À {{distance}} de vous',
  },
  errors: {
    minimumPoint: 'Un point garde son unique sommet. Supprimez le point depuis sa fiche.',
    minimumLine: 'Suppression impossible : minimum 2 sommets pour une ligne.',
    minimumPolygon: 'Suppression impossible : minimum 3 sommets pour une surface.',
    splitAtEnd: 'Sélectionnez un sommet entre les deux extrémités de la ligne.',
  },
};
