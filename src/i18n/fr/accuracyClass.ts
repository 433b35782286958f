import type { accuracyClassTexts as englishTexts } from '@/i18n/en/accuracyClass';

export const accuracyClassTexts: typeof englishTexts = {
  title: 'Classe de précision',
  name: { A: 'Classe A', B: 'Classe B', C: 'Classe C', unclassified: 'Non classé' },
  count: {
    A: '{{count, integer}} en A',
    B: '{{count, integer}} en B',
    C: '{{count, integer}} en C',
    unclassified_one: '{{count}} non classé',
    unclassified_other: '{{count, integer}} non classés',
  },
  vertexCounts: 'À titre indicatif. Sommets\u00a0: {{counts}}',
  uncertainty: 'Indicative. À 95\u00a0%\u00a0: plani.\u00a0±{{plan}}, alti.\u00a0±{{height}}',
  unclassifiedReason: 'Le récepteur doit fournir ses précisions en planimétrie et en altimétrie.',
  disclaimer:
    'La classe est indicative. Elle découle de la précision annoncée par le récepteur et de l’incertitude de détection, et ne remplace pas un levé de contrôle.',
  settings: {
    enable: 'Classer les sommets',
    enableHint: 'Classes A, B et C des réseaux enterrés',
    networkType: 'Type d’ouvrage',
    rigid: 'Rigide',
    flexible: 'Flexible',
    detectionUncertaintyM: {
      title: 'Incertitude de détection',
      message:
        'Écart possible entre l’ouvrage et sa position détectée, en plan et en profondeur. Saisissez 0 en fouille ouverte.',
    },
    classALimitM: {
      title: 'Limite de la classe A',
      message: 'En général 0,40 m pour un ouvrage rigide et 0,50 m pour un ouvrage flexible.',
    },
    classBLimitM: {
      title: 'Limite de la classe B',
      message: 'En général 1,50 m. Au-delà, l’ouvrage est en classe C.',
    },
    valueLabel: 'Incertitude à 95\u00a0%',
    negativeUncertainty: 'Saisissez 0 ou plus.',
    limitOrder:
      'La limite de la classe A doit être supérieure à 0 et inférieure à celle de la classe B.',
    colorsLines: 'Colorer les lignes par classe',
  },
};
