import type { crsTexts as englishTexts } from '@/i18n/en/crs';

export const crsTexts: typeof englishTexts = {
  title: 'Système de coordonnées',
  choose: 'Choisir un système',
  custom: 'Ajouté par vous',
  suggested: {
    project: 'Conseillé pour votre position',
    import: 'Correspond aux coordonnées du fichier',
  },
  regions: {
    france: 'France',
    antilles: 'Guadeloupe, Martinique',
    guiana: 'Guyane',
    reunion: 'La Réunion',
    mayotte: 'Mayotte',
    saintPierre: 'Saint-Pierre-et-Miquelon',
    newCaledonia: 'Nouvelle-Calédonie',
    polynesia: 'Polynésie française',
    wallis: 'Wallis-et-Futuna',
    europe: 'Europe',
    world: 'Monde',
  },
  add: {
    title: 'Ajouter un système',
    definition: 'Définition',
    definitionHint: 'Collez une chaîne PROJ ou un WKT.',
    openPrj: 'Lire un fichier .prj',
    name: 'Nom du système',
  },
  errors: {
    notMetric:
      'Un projet exige un système en mètres réels ou en degrés. Celui-ci ne peut servir qu’à importer un fichier.',
    invalidDefinition:
      'Ce système de coordonnées est illisible. Utilisez une chaîne PROJ ou le contenu d’un fichier .prj.',
    unknownCode:
      '{{crsCode}} n’est pas intégré. Choisissez un système de coordonnées, ou ajoutez celui-ci depuis son fichier .prj ou sa chaîne PROJ.',
    unknownDatum:
      'Jalon n’a pas de transformation du datum « {{datumName}} » vers WGS84. Choisissez un autre système, ou ajoutez celui-ci avec ses paramètres +towgs84.',
    unsupportedProjection: 'La projection « {{projectionName}} » n’est pas prise en charge.',
    unsupportedAngles:
      'Les longitudes et latitudes doivent être en degrés depuis Greenwich. Reprojetez les données dans votre SIG.',
    localSystem: 'Ce système local n’est pas géoréférencé. Choisissez un système de coordonnées.',
  },
};
