import type { projectsTexts as englishTexts } from '@/i18n/en/projects';

export const projectsTexts: typeof englishTexts = {
  empty: {
    title: 'Aucun projet',
    message:
      'Un projet regroupe vos couches, vos formulaires et votre système de coordonnées. Tout reste sur cet appareil.',
  },
  newProject: 'Nouveau projet',
  search: 'Rechercher un projet',
  closeSearch: 'Fermer la recherche',
  editedAt: 'modifié {{time}}',
  draftCount_one: '{{count}} brouillon',
  draftCount_other: '{{count}} brouillons',
  menu: 'Options de {{name}}',
  settings: 'Réglages du projet',
  duplicating: 'Duplication du projet…',
  duplicated: 'Projet dupliqué',
  renameTitle: 'Renommer le projet',
  delete: {
    title: 'Supprimer ce projet ?',
    message:
      'Ses couches, photos et traces seront supprimées de cet appareil, avec {{features}}. Cette action est définitive.',
    typeName: 'Saisissez « {{name}} » pour confirmer',
    done: 'Projet supprimé',
  },
};
