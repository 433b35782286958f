import type { reportTexts as englishTexts } from '@/i18n/en/report';

export const reportTexts: typeof englishTexts = {
  title: 'Rapport de levé',
  link: 'Rapport de levé (PDF)',
  create: 'Créer le rapport',
  progress: 'Création du rapport…',
  ready: 'Votre rapport est prêt',
  edit: 'Modifier le rapport',
  missingPhotos_one: '{{count}} photo n’est plus sur cet appareil et a été omise.',
  missingPhotos_other: '{{count, integer}} photos ne sont plus sur cet appareil et ont été omises.',
  empty: {
    title: 'Rien à mettre dans le rapport',
    message: 'Levez des objets ou implantez des points, puis créez le rapport ici.',
  },
  job: { title: 'Affaire', client: 'Client', reference: 'Référence', operator: 'Opérateur' },
  options: {
    title: 'Contenu',
    hint: 'La synthèse, le plan et les tableaux d’objets sont toujours inclus.',
    vertices: 'Chaque sommet, sa précision et sa profondeur',
    stakedCount_one: '{{count}} point implanté',
    stakedCount_other: '{{count, integer}} points implantés',
    photoCount_one: '{{count}} vignette',
    photoCount_other: '{{count, integer}} vignettes',
  },
  issuedOn: 'Établi le',
  references: {
    title: 'Paramètres du levé',
    crs: 'Système de coordonnées',
    heights: 'Altitudes',
    geoidHeights: '{{datum}}, par la grille de géoïde {{geoidId}}',
    ellipsoidalHeights: 'Hauteurs ellipsoïdales, sans géoïde',
    threshold: 'Seuil de précision',
    surveyDates: 'Date du levé',
  },
  instruments: 'Instruments',
  contents: 'Couches',
  coordinates: 'Coordonnées',
  photos: 'Photos et croquis',
  unclassified: 'Aucune',
  unknownReference: 'réf. inconnue',
  classLimits:
    'Classes indicatives\u00a0: A jusqu’à {{classA}}, B jusqu’à {{classB}}, pour une incertitude de détection de {{detection}}.',
  column: {
    layer: 'Couche',
    features: 'Objets',
    measurements: 'Points mesurés',
    vertexNumber: 'N°',
    depth: 'Prof.',
    networkZ: 'Z réseau',
    horizontalAccuracyM: 'Précision XY',
    verticalAccuracyM: 'Précision Z',
    accuracyClass: 'Classe',
  },
  plan: {
    title: 'Plan',
    legend: 'Légende',
    stakes: 'Points implantés',
    gridCaption: 'Carroyage en mètres, {{crsName}}. La flèche indique le nord de la projection.',
    geographicCaption:
      'Projection de Mercator transverse locale. La flèche indique le nord géographique.',
  },
  stakeOut: {
    title: 'Écarts d’implantation',
    summary:
      'Points implantés\u00a0: {{stakedCount, integer}} sur {{targetCount, integer}}. Dans la tolérance de {{tolerance}}\u00a0: {{withinCount, integer}}. Coordonnées théoriques\u00a0; Δ = mesuré − théorique.',
    target: 'Point',
    residual: 'Écart',
    tolerance: 'Tolérance',
    within: 'Respectée',
    outside: 'Dépassée',
  },
  notes: {
    title: 'Notes',
    accuracy:
      'Les précisions sont celles annoncées par l’instrument, à un écart-type. Celle d’un objet est la moyenne de ses sommets mesurés. ≈ signale une valeur estimée d’après le type de solution et la géométrie des satellites.',
    measures: 'Les longueurs et les surfaces sont horizontales, dans le plan de la projection.',
    depth: 'Z est l’altitude du sol. Le Z réseau est l’altitude du sol moins la profondeur.',
    accuracyClass:
      'Les classes de précision comparent l’incertitude à 95\u00a0%, en planimétrie et en altimétrie, aux limites de la couche. Un objet a la classe de son sommet le moins précis.',
  },
  errors: {
    noContent: 'Les couches choisies n’ont aucun objet enregistré.',
    tooManyVertices:
      'Un rapport contient au plus {{maxCount, integer}} sommets. Choisissez moins de couches, ou exportez les données dans un fichier.',
    tooLarge: 'Ce rapport est trop volumineux. Retirez les photos, ou choisissez moins de couches.',
  },
};
