import type { gasTexts as englishTexts } from '@/i18n/en/gas';

export const gasTexts: typeof englishTexts = {
  units: { ppm: 'ppm', 'ppm·m': 'ppm·m', '% LEL': '% LIE', '% vol': '% vol', '%': '%' },
  live: {
    value: '{{value}} {{unit}}',
    alarm: 'Alarme : {{value}} {{unit}}',
    setUp: 'Régler le détecteur de gaz',
    noPosition: 'Gaz non levé : pas de position',
    writeFailed: 'Gaz non enregistré : stockage plein',
  },
  field: {
    title: 'Mesures',
    label: 'Valeur à enregistrer',
    hint: 'Quand une carte est ouverte, les mesures vont dans une couche au nom de ce détecteur.',
    waiting: 'En attente d’un nombre envoyé par le détecteur',
    choose: 'Choisissez-la dans la dernière trame',
    number: 'Champ {{number}}',
    chosen: 'Champ {{number}} · actuellement {{value}}',
  },
  scale: {
    title: 'Alarme',
    unit: 'Unité des mesures',
    hint: 'Chaque mesure garde la couleur reçue à son enregistrement.',
    threshold: 'Seuil d’alarme',
    thresholdLabel: 'Alarme à partir de',
  },
  import: {
    title: 'Importer un relevé gaz',
    emptyTitle: 'Cartographiez un relevé',
    emptyMessage:
      'Choisissez un fichier CSV avec, par ligne, une valeur et des coordonnées ou une heure. Les lignes qui n’ont qu’une heure sont placées le long de votre trace.',
    choose: 'Choisir un fichier CSV',
    columns: { value: 'Valeur', time: 'Heure', date: 'Date séparée' },
    localTime: 'Heure locale',
    day: 'Jour des mesures',
    trackHint: 'Les lignes sans coordonnées sont placées le long de la trace, d’après leur heure.',
    hasCoordinates: 'Le fichier a des coordonnées',
    crs: '{{crsName}}, ou longitude et latitude',
    found_one: '{{count}} mesure localisée',
    found_other: '{{count, integer}} mesures localisées',
    alarmCount_one: '{{count}} atteint le seuil d’alarme.',
    alarmCount_other: '{{count, integer}} atteignent le seuil d’alarme.',
    noneFound:
      'Aucune mesure localisée. Choisissez la colonne de valeur, et l’heure ou les coordonnées.',
    action_one: 'Importer {{count}} mesure',
    action_other: 'Importer {{count, integer}} mesures',
    done_one: '{{count}} mesure importée',
    done_other: '{{count, integer}} mesures importées',
  },
  errors: {
    tooManyRows:
      '{{fileName}} compte plus de {{limit, integer}} lignes. Scindez-le et importez chaque partie.',
  },
};
