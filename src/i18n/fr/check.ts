import type { checkTexts as englishTexts } from '@/i18n/en/check';

export const checkTexts: typeof englishTexts = {
  title: 'Contrôle du projet',
  progress: 'Contrôle en cours…',
  failed: 'Le contrôle n’a pas abouti',
  checkedCount_one: '{{count}} objet contrôlé',
  checkedCount_other: '{{count, integer}} objets contrôlés',
  noFindings: 'Prêt à livrer',
  findingCount_one: '{{count}} anomalie à examiner',
  findingCount_other: '{{count, integer}} anomalies à examiner',
  findingHint: 'Touchez une anomalie pour la voir sur la carte. Aucune n’empêche l’export.',
  passed: 'Contrôles réussis',
  scopeHint: 'Les couches importées en lecture seule ne sont pas contrôlées.',
  showList: 'Afficher la liste',
  listedCount: 'Les {{count, integer}} premières anomalies',
  vertexAndOthers_one: 'Sommet {{number}} et {{count}} autre',
  vertexAndOthers_other: 'Sommet {{number}} et {{count, integer}} autres',
  distanceFrom: 'à {{distance}} de {{title}}',
  empty: {
    title: 'Rien à contrôler',
    message: 'Levez ou dessinez des objets, puis contrôlez-les ici avant l’export.',
  },
  kind: {
    draft: { title: 'Brouillons non enregistrés', passed: 'Aucun brouillon en attente' },
    emptyRequiredField: {
      title: 'Champs obligatoires vides',
      passed: 'Champs obligatoires renseignés',
    },
    selfIntersection: { title: 'Auto-intersections', passed: 'Aucune auto-intersection' },
    duplicatePoint: { title: 'Points en double', passed: 'Aucun point en double' },
    repeatedVertex: { title: 'Sommets répétés', passed: 'Aucun sommet répété' },
    lineEndGap: { title: 'Extrémités mal raccordées', passed: 'Aucune extrémité mal raccordée' },
    missingZ: { title: 'Altitudes manquantes', passed: 'Chaque sommet a une altitude' },
    mixedHeightReference: {
      title: 'Références d’altitude mélangées',
      passed: 'Références d’altitude cohérentes',
    },
    accuracyOverThreshold: { title: 'Précision hors seuil', passed: 'Précision conforme au seuil' },
  },
};
