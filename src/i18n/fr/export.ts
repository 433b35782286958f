import type { exportTexts as englishTexts } from '@/i18n/en/export';

export const exportTexts: typeof englishTexts = {
  title: 'Exporter',
  empty: {
    title: 'Rien à exporter pour l’instant',
    message: 'Levez, dessinez ou importez d’abord un objet. Les brouillons ne sont pas exportés.',
    action: 'Retour à la carte',
    stakeOutOnly: 'Envoyez les écarts sous forme de tableau ou de rapport.',
  },
  layers: {
    title: 'Couches',
    required: 'Choisissez une couche',
    selection_one: '{{count}} objet sélectionné',
    selection_other: '{{count, integer}} objets sélectionnés',
  },
  archive: {
    title: 'Projet Jalon',
    description: 'Sauvegarde complète',
  },
  format: 'Format',
  crs: {
    title: 'Coordonnées',
    standardHint: 'Le WGS84 est le standard de ce format : tout logiciel le lit.',
    projectHint: 'QGIS et GDAL le lisent, mais les cartes web attendent du WGS84.',
    fixed: 'coordonnées en {{crsName}}',
  },
  csv: {
    title: 'Séparateur et décimale',
    hint: 'Choisissez ce qu’utilise votre tableur.',
    comma: 'Virgule · 1.5',
    semicolon: 'Point-virgule · 1,5',
  },
  zLevel: {
    title: 'Altitudes',
    ground: 'Z du sol',
    network: 'Z du réseau',
    hint: 'Le Z du réseau est le Z du sol moins la profondeur. Les objets sans profondeur restent au niveau du sol.',
  },
  options: {
    title: 'Contenu',
    media: 'Photos et croquis',
    noMedia: 'Aucun dans ces couches',
    mediaCount_one: '{{count}} image, nommée d’après son objet',
    mediaCount_other: '{{count, integer}} images, nommées d’après leur objet',
    vertexTable: 'Table des sommets',
    vertexTableHint: 'Précision, heure et profondeur de chaque sommet',
    filePerLayer: 'Un fichier par couche',
    filePerLayerHint: 'Sinon, une colonne « layer » les distingue',
  },
  action_one: 'Exporter {{count}} objet',
  action_other: 'Exporter {{count, integer}} objets',
  progress: 'Export en cours…',
  failed: 'L’export a échoué',
  result: {
    title: 'Votre fichier est prêt',
    features: 'Objets',
    layers: 'Couches',
    losses: 'Adapté au format',
    noLosses: 'Rien n’a dû être adapté au format.',
    save: 'Enregistrer',
    saved: 'Fichier enregistré',
    again: 'Faire un autre export',
  },
  errors: {
    nothingToExport: 'Il n’y a aucun objet à exporter.',
    outsideCrs:
      '« {{layerName}} » contient un objet impossible à écrire en {{crsName}}. Exportez-le en GeoJSON, en WGS84.',
  },
};
