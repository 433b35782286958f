import type { importTexts as englishTexts } from '@/i18n/en/import';

export const importTexts: typeof englishTexts = {
  title: 'Importer',
  files: {
    hints: {
      shp: 'Tous ses fichiers à la fois, ou un ZIP',
      dxf: 'Enregistrez d’abord un DWG en DXF',
      csv: 'Avec un en-tête, et X et Y ou du WKT',
      geojson: 'Aussi KMZ, et les couches d’un projet Jalon',
    },
    otherFiles: 'Autres fichiers',
    raster: 'Orthophoto ou plan scanné',
    gasLog: 'Relevé d’un détecteur de gaz',
    pickAnother: 'Choisir un autre fichier',
    pick: 'Choisir des fichiers',
    stored: 'Dans Jalon',
    storedHint: 'Les fichiers importés ou exportés restent ici, prêts pour vos autres projets.',
    delete: 'Supprimer {{name}}',
    deleteTitle: 'Supprimer ce fichier ?',
    deleteMessage:
      'La copie de {{name}} dans Jalon est supprimée. Les couches déjà importées sont conservées.',
    opening: 'Ouverture…',
    failed: 'Ce fichier ne peut pas être importé',
  },
  preview: {
    reading: 'Lecture du fichier…',
    position: 'Fichier {{number}} sur {{total}}',
    shapes: 'Géométries du fichier',
    layerCount_one: '{{count}} couche',
    layerCount_other: '{{count, integer}} couches',
    warningCount_one: '{{count}} avertissement',
    warningCount_other: '{{count, integer}} avertissements',
    firstRows: 'Premières lignes',
    layer: 'Couche',
    warnings: 'Avertissements',
    skip: 'Passer',
  },
  crs: {
    label: 'Système de coordonnées du fichier',
    missing: 'Le fichier n’indique pas son système de coordonnées.',
    suggestions: 'Compatibles avec ses coordonnées',
    outsideTitle: 'Coordonnées hors zone',
    outside:
      'Tout ou partie des coordonnées sort de la zone de {{crsName}}. Vérifiez le système de coordonnées avant d’importer.',
    swappedTitle: 'X et Y semblent inversés',
    swapped: 'Les coordonnées correspondent mieux à {{crsName}} dans l’autre ordre.',
    swap: 'Inverser X et Y',
  },
  missingInputs: {
    columns: 'Choisissez d’abord les colonnes de coordonnées.',
    noFeatures: 'Ce fichier ne contient aucun objet importable.',
    crs: 'Choisissez d’abord le système de coordonnées.',
  },
  unit: {
    label: 'Unité des coordonnées',
    hint: 'Le fichier indique {{symbol}}, comme souvent les plans dessinés en mètres. Avec ce choix, le dessin mesure {{width}} de large.',
    keep: 'Mètres, tel quel',
    convert: 'Convertir depuis {{symbol}}',
  },
  columns: {
    title: 'Colonnes',
    ambiguous: 'Plusieurs colonnes peuvent contenir les coordonnées. Vérifiez ce choix.',
    required: 'Choisissez les colonnes qui contiennent les coordonnées.',
    choose: 'Choisir',
    layouts: {
      pair: 'X et Y',
      latitudeLongitude: 'Lat, lon',
      wkt: 'WKT',
    },
    roles: {
      name: 'Nom',
      x: 'X ou longitude',
      y: 'Y ou latitude',
      z: 'Z',
      wkt: 'Géométrie WKT',
      latitudeLongitude: 'Latitude, longitude',
    },
  },
  action_one: 'Importer {{count}} objet',
  action_other: 'Importer {{count, integer}} objets',
  progress: 'Import en cours…',
  failed: 'Rien n’a été importé',
  done_one: '{{count}} objet importé',
  done_other: '{{count, integer}} objets importés',
  result: {
    readOnly: 'Lecture seule',
    editable: 'Modifiable',
    readOnlyHint:
      'Les couches importées sont en lecture seule. Touchez un objet sur la carte pour voir ses attributs, ou convertissez la couche pour la modifier.',
    again: 'Importer un autre fichier',
    showOnMap: 'Voir sur la carte',
  },
  convert: {
    action: 'Rendre modifiable',
    title: 'Rendre « {{name}} » modifiable ?',
    message:
      'Elle devient une couche du projet, avec un formulaire tiré de ses champs. Points, lignes et surfaces ont chacun leur couche. Votre fichier d’origine n’est pas modifié.',
    confirm: 'Convertir',
    done_one: 'La couche est maintenant modifiable',
    done_other: '{{count, integer}} couches modifiables créées',
    layerNames: {
      point: '{{name}} (points)',
      line: '{{name}} (lignes)',
      polygon: '{{name}} (surfaces)',
    },
  },
  errors: {
    notCsv:
      '{{fileName}} n’est pas un fichier CSV. Enregistrez la liste en CSV, avec une ligne d’en-tête.',
    unsupported:
      'Jalon ne lit pas {{fileName}}. Enregistrez-le dans l’un de ces formats : {{formats}}.',
    shpMissing:
      'Il manque le fichier .shp. Sélectionnez tous les fichiers du shapefile à la fois, ou un ZIP qui les contient.',
    emptyFile:
      '{{fileName}} est vide. S’il est dans le cloud, téléchargez-le d’abord sur cet appareil.',
    emptyArchive: '{{fileName}} ne contient aucun fichier que Jalon peut importer.',
    tooLarge:
      '{{fileName}} dépasse la limite de {{limitMb}} Mo. Découpez-le sur votre zone de travail, ou enregistrez-le en shapefile.',
    crsRequired: '{{fileName}} n’indique pas son système de coordonnées. Choisissez-le.',
    columnsRequired:
      'Aucune colonne de coordonnées reconnue parmi : {{columns}}. Nommez-les X et Y, ou Longitude et Latitude.',
  },
};
