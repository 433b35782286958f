import type { offsetTexts as englishTexts } from '@/i18n/en/offset';

export const offsetTexts: typeof englishTexts = {
  title: 'Déport',
  methods: { single: 'Simple', double: 'Double' },
  type: 'Saisir',
  height: 'Hauteur',
  removeShot: 'Retirer la dernière visée',
  averageStation: 'Moyenner la station',
  averageHint: 'Restez à l’endroit de la visée',
  steps: {
    single: 'Visez la cible',
    first: 'Visez depuis la première station',
    second: 'Décalez-vous et visez à nouveau',
  },
  shootHint: 'Tenez {{name}} contre la canne et appuyez sur Fire.',
  noRangefinder:
    'Aucun télémètre connecté. Saisissez les valeurs, ou connectez-en un dans Appareils.',
  accuracy: 'Précision',
  ellipsoidalZ: 'Z (ellipsoïdal)',
  missingZ: 'Pas de Z sans inclinaison ni hauteur d’instrument.',
  misclosure: 'Fermeture : {{first}} sur la visée 1, {{second}} sur la visée 2',
  largeMisclosure: 'Avez-vous visé la même cible ?',
  side: { label: 'Côté de la cible, de 1 vers 2', left: 'Gauche', right: 'Droite' },
  shot: {
    values: '{{distance}} · Az {{azimuth}} · Inc {{inclination}}',
    declination: 'Déclinaison {{declination}}, azimut vrai {{azimuth}}',
    trueAzimuth: 'Azimut vrai : déclinaison non ajoutée',
    noAzimuth: 'Distance seule',
    lowQuality: 'Écho faible',
  },
  problems: {
    missingRange:
      'Le télémètre n’a mesuré aucune distance. Visez une surface plus grande ou plus claire.',
    missingAzimuth:
      'Cette visée n’a pas d’azimut. Choisissez Double et visez depuis une seconde station.',
    nearParallel: 'Les deux visées sont presque alignées. Décalez-vous davantage et recommencez.',
    behindStation:
      'Les visées se croisent derrière une station. Visez la même cible depuis les deux.',
    distancesDoNotMeet:
      'Les deux distances ne se recoupent pas. Visez la même cible depuis les deux stations.',
  },
  fields: {
    horizontalDistanceM: 'Distance horizontale',
    azimuthDeg: 'Azimut',
    inclinationDeg: 'Inclinaison',
    instrumentHeightM: 'Hauteur d’instrument',
  },
  typed: {
    title: 'Saisir la visée',
    message: 'Elle part de votre position actuelle.',
    magneticNorth: 'Nord magnétique',
    trueNorth: 'Nord vrai',
    outOfRange: 'Saisissez une valeur de {{minimum}} à {{maximum}}.',
  },
  settings: {
    hint: 'Pour l’utiliser, levez un point, une ligne ou une surface et touchez Déport.',
    noCompassHint:
      'Aucun azimut reçu pour l’instant. Un modèle sans boussole lève des déports doubles par deux distances.',
    declinationApplied: 'Déclinaison réglée dans le télémètre',
    declinationAppliedHint: 'Jalon ne l’ajoute alors pas',
    heightLabel: 'Hauteur au-dessus du sol',
    noHeight: 'Non définie : déports sans Z',
  },
};
