import type { Language } from '@/domain/settings/types';

import { createField } from './fields';
import { appendField } from './templateEditing';
import { CURRENT_DATE_DEFAULT, type FieldDefinition, type FieldType } from './types';

export const STARTER_TEMPLATE_IDS = [
  'water',
  'gas',
  'cable',
  'furniture',
  'trees',
  'habitat',
] as const;

export type StarterTemplateId = (typeof STARTER_TEMPLATE_IDS)[number];

/** A starter is copied into the user's data in one language, so its texts are not interface texts. */
interface StarterField extends Partial<FieldDefinition> {
  type: FieldType;
  /** The label, and then the options of a choice. */
  en: [string, ...string[]];
  fr: [string, ...string[]];
  /** Shows the field only when the previous field, a yes/no, is answered yes. */
  followsYes?: boolean;
}

const REMEMBERED_CHOICE = { type: 'choice', remembersLastValue: true } as const;
const REQUIRED_CHOICE = { ...REMEMBERED_CHOICE, required: true };

const DIAMETER: StarterField = {
  type: 'number',
  en: ['Diameter'],
  fr: ['Diamètre'],
  unit: 'mm',
  min: 0,
  remembersLastValue: true,
};
const DEPTH: StarterField = {
  type: 'number',
  en: ['Depth'],
  fr: ['Profondeur'],
  unit: 'm',
  min: 0,
  max: 30,
};
const CONDITION: StarterField = {
  type: 'choice',
  en: ['Condition', 'Good', 'Fair', 'Poor'],
  fr: ['État', 'Bon', 'Moyen', 'Mauvais'],
};
const SKETCH: StarterField = { type: 'sketch', en: ['Sketch'], fr: ['Croquis'] };
const PHOTOS: StarterField = { type: 'photo', en: ['Photos'], fr: ['Photos'] };
const COMMENT: StarterField = {
  type: 'text',
  en: ['Comment'],
  fr: ['Commentaire'],
  isMultiline: true,
};

function createReferenceField(firstValue: string): StarterField {
  return {
    type: 'text',
    en: ['Reference'],
    fr: ['Référence'],
    isAutoNumbered: true,
    defaultValue: firstValue,
  };
}

const STARTER_FIELDS: Record<StarterTemplateId, StarterField[]> = {
  water: [
    createReferenceField('V-101'),
    {
      ...REQUIRED_CHOICE,
      en: ['Type', 'Valve', 'Hydrant', 'Meter', 'Air valve', 'Washout', 'Pipe'],
      fr: ['Type', 'Vanne', 'Poteau incendie', 'Compteur', 'Ventouse', 'Vidange', 'Conduite'],
    },
    {
      ...REMEMBERED_CHOICE,
      en: ['Material', 'Ductile iron', 'Cast iron', 'HDPE', 'PVC', 'Steel'],
      fr: ['Matériau', 'Fonte ductile', 'Fonte grise', 'PEHD', 'PVC', 'Acier'],
    },
    DIAMETER,
    DEPTH,
    { type: 'date', en: ['Installed'], fr: ['Pose'] },
    { type: 'barcode', en: ['Asset tag'], fr: ['Étiquette'] },
    SKETCH,
  ],
  gas: [
    createReferenceField('G-101'),
    {
      ...REQUIRED_CHOICE,
      en: ['Type', 'Main', 'Service', 'Valve', 'Governor', 'Meter box'],
      fr: ['Type', 'Conduite', 'Branchement', 'Robinet', 'Poste de détente', 'Coffret'],
    },
    {
      ...REMEMBERED_CHOICE,
      en: ['Pressure', 'Low', 'Medium', 'Intermediate', 'High'],
      fr: ['Pression', 'BP', 'MPA', 'MPB', 'MPC', 'HP'],
    },
    {
      ...REMEMBERED_CHOICE,
      en: ['Material', 'PE', 'Steel', 'Ductile iron', 'Copper'],
      fr: ['Matériau', 'PE', 'Acier', 'Fonte ductile', 'Cuivre'],
    },
    DIAMETER,
    DEPTH,
    { type: 'boolean', en: ['Leak'], fr: ['Fuite'] },
    { type: 'number', en: ['Reading'], fr: ['Teneur'], unit: 'ppm', min: 0, followsYes: true },
  ],
  cable: [
    createReferenceField('C-101'),
    {
      ...REQUIRED_CHOICE,
      en: ['Network', 'Low voltage', 'High voltage', 'Street lighting', 'Telecom', 'Fibre'],
      fr: ['Réseau', 'BT', 'HTA', 'Éclairage public', 'Télécom', 'Fibre'],
    },
    {
      ...REMEMBERED_CHOICE,
      en: ['Method', 'Open trench', 'Cable locator', 'Ground radar'],
      fr: ['Méthode', 'Fouille ouverte', 'Détecteur', 'Géoradar'],
    },
    DEPTH,
    { type: 'boolean', en: ['In a duct'], fr: ['Fourreau'], remembersLastValue: true },
    { ...DIAMETER, followsYes: true },
    SKETCH,
  ],
  furniture: [
    createReferenceField('M-001'),
    {
      ...REQUIRED_CHOICE,
      en: [
        'Type',
        'Bench',
        'Litter bin',
        'Bollard',
        'Street light',
        'Sign',
        'Cycle stand',
        'Bus shelter',
      ],
      fr: [
        'Type',
        'Banc',
        'Corbeille',
        'Potelet',
        'Candélabre',
        'Panneau',
        'Arceau vélo',
        'Abribus',
      ],
    },
    CONDITION,
    { type: 'date', en: ['Inspected'], fr: ['Contrôle'], defaultValue: CURRENT_DATE_DEFAULT },
    { type: 'barcode', en: ['Asset tag'], fr: ['Étiquette'] },
    { type: 'boolean', en: ['To repair'], fr: ['À réparer'] },
    { type: 'text', en: ['Work'], fr: ['Travaux'], isMultiline: true, followsYes: true },
  ],
  trees: [
    createReferenceField('A-001'),
    {
      ...REQUIRED_CHOICE,
      en: [
        'Species',
        'Ash',
        'Beech',
        'Birch',
        'Hornbeam',
        'Lime',
        'Maple',
        'Oak',
        'Pine',
        'Plane',
        'Poplar',
        'Other',
      ],
      fr: [
        'Essence',
        'Bouleau',
        'Charme',
        'Chêne',
        'Érable',
        'Frêne',
        'Hêtre',
        'Peuplier',
        'Pin',
        'Platane',
        'Tilleul',
        'Autre',
      ],
    },
    { type: 'number', en: ['Height'], fr: ['Hauteur'], unit: 'm', min: 0, max: 120 },
    { type: 'number', en: ['Girth'], fr: ['Circonférence'], unit: 'cm', min: 0 },
    CONDITION,
    {
      type: 'multipleChoice',
      en: ['Defects', 'Dead wood', 'Cavity', 'Fungus', 'Lean'],
      fr: ['Défauts', 'Bois mort', 'Cavité', 'Champignon', 'Inclinaison'],
    },
  ],
  habitat: [
    createReferenceField('H-01'),
    {
      ...REQUIRED_CHOICE,
      en: ['Habitat', 'Grassland', 'Heath', 'Wetland', 'Woodland', 'Scrub', 'Open water'],
      fr: ['Habitat', 'Prairie', 'Lande', 'Zone humide', 'Boisement', 'Fourré', 'Eau libre'],
    },
    { type: 'text', en: ['EUNIS code'], fr: ['Code EUNIS'] },
    { type: 'date', en: ['Visited'], fr: ['Visite'], defaultValue: CURRENT_DATE_DEFAULT },
    { type: 'number', en: ['Cover'], fr: ['Recouvrement'], unit: '%', min: 0, max: 100 },
    CONDITION,
    {
      type: 'multipleChoice',
      en: ['Threats', 'Invasive species', 'Drainage', 'Overgrazing', 'Scrub growth'],
      fr: ['Menaces', 'Espèces invasives', 'Drainage', 'Surpâturage', 'Embroussaillement'],
    },
  ],
};

export function createStarterFields(
  starterId: StarterTemplateId,
  language: Language,
): FieldDefinition[] {
  let fields: FieldDefinition[] = [];
  for (const { en, fr, followsYes, ...settings } of [
    ...STARTER_FIELDS[starterId],
    PHOTOS,
    COMMENT,
  ]) {
    const [label, ...options] = language === 'fr' ? fr : en;
    const previousField = fields.at(-1);
    const visibleWhen =
      followsYes && previousField ? { fieldKey: previousField.key, value: true } : null;
    fields = appendField(
      fields,
      createField({ ...settings, key: '', label, options, visibleWhen }),
    );
  }
  return fields;
}
