import type { positionTexts as englishTexts } from '@/i18n/en/position';

export const positionTexts: typeof englishTexts = {
  source: { phone: 'GPS du téléphone', mocked: 'Position fictive' },
  fixType: {
    none: 'Sans position',
    autonomous: 'Autonome',
    dgnss: 'DGNSS',
    rtkFloat: 'RTK flottant',
    rtkFixed: 'RTK fixe',
  },
  allowLocation: 'Autoriser la localisation',
  openReceiver: 'Récepteur',
  usePhone: 'GPS du téléphone',
  bar: {
    mocked: 'Fictive',
    hint: 'Affiche le détail GNSS',
    rejectedHint: 'Précision insuffisante pour lever. Affiche le détail GNSS',
  },
  axes: { latitude: 'Lat', longitude: 'Lon', ellipsoidal: 'ellips.' },
  problems: {
    permissionNeeded: {
      status: 'Localisation à autoriser',
      hint: 'Levé impossible. Touchez pour corriger.',
      title: 'Autorisation de localisation requise',
      message: 'Jalon lève à partir de votre position, qui reste sur cet appareil.',
    },
    locationDenied: {
      status: 'Localisation refusée',
      hint: 'Levé impossible. Touchez pour corriger.',
      title: 'Autorisation de localisation requise',
      message: 'Pour lever, autorisez la localisation dans les réglages. Dessiner reste possible.',
    },
    locationApproximate: {
      status: 'Position approximative',
      hint: 'Levé impossible. Touchez pour corriger.',
      title: 'Position exacte requise',
      message:
        'Une position approximative peut être fausse de plusieurs kilomètres. Activez la position exacte pour Jalon dans les réglages.',
    },
    locationServicesOff: {
      status: 'Localisation coupée',
      hint: 'Levé impossible. Touchez pour corriger.',
      title: 'La localisation est désactivée',
      message:
        'Activez la localisation dans les réglages du téléphone. La carte et la numérisation restent disponibles.',
    },
    noFix: {
      status: 'Sans position',
      hint: 'Recherche des satellites…',
      title: 'En attente d’une position',
      message: 'Placez-vous à ciel ouvert, loin des bâtiments et des arbres.',
    },
    stale: {
      status: 'Position périmée',
      hint: 'En attente d’une nouvelle position…',
      title: 'La position n’est plus actualisée',
      message: 'Le levé reprendra à la prochaine position. Vérifiez que le ciel est dégagé.',
    },
    receiverConnecting: {
      status: 'Connexion…',
      hint: 'En attente du récepteur…',
      title: 'Connexion au récepteur',
      message: 'Vérifiez que {{name}} est allumé et à portée.',
    },
    receiverDisconnected: {
      status: 'Déconnecté',
      hint: 'Levé impossible. Touchez pour corriger.',
      title: 'Le récepteur est déconnecté',
      message: 'Connectez {{name}}, ou passez au GPS du téléphone.',
    },
    receiverLost: {
      status: 'Récepteur perdu',
      hint: 'Reconnexion…',
      title: 'Levé en pause',
      message: 'Il reprendra au retour de {{name}}. Rien n’est perdu.',
    },
  },
  rejection: {
    title: 'Précision insuffisante pour lever',
    accuracyAboveThreshold: '{{accuracy}} actuellement ; ce projet exige {{threshold}}.',
    accuracyUnknown: 'Le récepteur n’indique pas sa précision. Activez sa trame GST.',
    rtkFixedRequired: 'Ce projet ne lève qu’en RTK fixe.',
  },
  outsideArea: {
    title: 'Hors de la zone {{crs}}',
    message:
      'Les coordonnées, longueurs et surfaces sont déformées ici. Choisissez un autre système de coordonnées dans les réglages du projet.',
  },
  antenna: {
    label: 'Hauteur d’antenne',
    field: 'Hauteur au-dessus du sol',
    explanation:
      'Mesurez de la pointe de la canne au centre de phase de l’antenne. Elle s’applique aux prochains levés.',
    setInReceiver: 'Réglée sur le récepteur',
    outOfRange: 'Saisissez une hauteur de 0 à {{max}}.',
  },
  detail: {
    title: 'Détail GNSS',
    fix: 'Solution',
    fixSummary: '{{fix}} · {{satellites}} sat.',
    satellites: 'Satellites',
    skyPlot_one: 'Carte du ciel : {{count}} satellite en vue',
    skyPlot_other: 'Carte du ciel : {{count}} satellites en vue',
    corrections: 'Corrections',
    correctionAge: 'il y a {{age}} s',
    correctionAgeAndBase: '{{age}} s · base à {{distance}} km',
    accuracy: 'Précision',
    horizontal: 'Planimétrique',
    vertical: 'Altimétrique',
    baseStation: 'Station de base',
    latitudeLongitude: 'Lat · Lon',
    ellipsoidalHeight: 'Hauteur ellipsoïdale',
    source: 'Source de position',
    addReceiver: 'Ajouter un récepteur',
    estimatedAccuracy:
      '« ≈ » signale une précision estimée d’après le HDOP. Activez la trame GST du récepteur pour obtenir sa propre valeur.',
    mockedLocation:
      'Une autre application fournit cette position. Son type de solution est inconnu et sa hauteur est lue comme ellipsoïdale.',
  },
};
