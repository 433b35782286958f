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
    photos: 'Photos',
    comment: 'Remarque',
  },
  editor: {
    newTitle: 'Nouveau projet',
    editTitle: 'Réglages du projet',
    namePlaceholder: 'Chantier, rue ou numéro d’affaire',
    coordinates: 'Coordonnées',
    outsideCrs:
      'Vous êtes hors de l’emprise de {{crsName}}. Les longueurs et les surfaces mesurées ici seraient altérées.',
    crsChanged:
      'Les objets gardent leur position sur le terrain. Les points à implanter seront convertis en {{crsName}}.',
    geoidChanged:
      'Les altitudes mesurées seront recalculées à l’enregistrement. Les altitudes importées ou saisies ne changent pas.',
    precision: 'Précision',
    threshold: 'Seuil de précision',
    thresholdHint: 'Les positions moins précises ne sont pas enregistrées.',
    requireRtk: 'Exiger le RTK fixe',
    requireRtkHint: 'Refuser les positions RTK flottant, DGNSS et autonomes',
    averaging: 'Moyenne',
    averagingHint:
      'Un point peut être validé dès le nombre minimal de mesures. La moyenne s’arrête d’elle-même à la durée maximale.',
    minSamples: 'Mesures minimum',
    maxSeconds: 'Durée maximale',
    numberRange: 'Saisissez un nombre de {{min}} à {{max}}.',
    integerRange: 'Saisissez un entier de {{min}} à {{max}}.',
  },
  geoid: {
    title: 'Géoïde',
    none: 'Aucun géoïde',
    ellipsoidal: 'Hauteurs ellipsoïdales',
    imported: 'Grille importée',
    bundled: '{{territory}} · altitudes {{verticalDatum}}',
    import: 'Importer une grille GTX',
    outside:
      '{{geoidId}} ne couvre pas votre position. Les hauteurs mesurées ici seront ellipsoïdales.',
  },
  territories: {
    RAF20: 'France continentale',
    RAC23: 'Corse',
    RAGTBT2016: 'Guadeloupe',
    RALD2016: 'La Désirade',
    RALS2016: 'Les Saintes',
    RAMG2016: 'Marie-Galante',
    RAMART2016: 'Martinique',
    GG10_SB: 'Saint-Barthélemy',
    GG10_SM: 'Saint-Martin',
    GGGUY15: 'Guyane',
    RAR07: 'La Réunion',
    GGM04: 'Mayotte',
    RASPM2018: 'Saint-Pierre-et-Miquelon',
    EGM96: 'Monde',
  },
  errors: {
    geoidMissing:
      'La grille {{geoidId}} n’est pas sur cet appareil : les nouvelles hauteurs sont ellipsoïdales. Importez-la ou choisissez un autre géoïde.',
    targetNotConvertible:
      'Le point à implanter « {{targetName}} » ne peut pas être exprimé dans ce système. Rien n’a été modifié.',
    invalidGtx: 'Ce fichier n’est pas une grille de géoïde au format GTX, ou il est endommagé.',
  },
};
