import type { Attributes } from '@/domain/features/types';
import { createField } from '@/domain/forms/fields';
import type { FieldDefinition } from '@/domain/forms/types';
import type { GeometryType } from '@/domain/geometry/types';
import type { ProjectSettings } from '@/domain/projects/types';

import type { SitePoint } from './sampleSite';

export interface SampleFeature {
  points: SitePoint[];
  attributes: Attributes;
}

export interface SampleLayer {
  name: string;
  geometryType: GeometryType;
  color: string;
  labelFieldKey: string | null;
  templateName: string;
  fields: FieldDefinition[];
  features: SampleFeature[];
}

export const SAMPLE_PROJECT: ProjectSettings = {
  name: 'Rue des Lilas water main',
  crsCode: 'EPSG:2154',
  geoidId: 'RAF20',
  precisionThresholdM: 0.1,
  requiresRtkFixed: false,
  avgMinSamples: 5,
  avgMaxSeconds: 30,
};

const referenceField = createField({
  key: 'reference',
  label: 'Reference',
  type: 'text',
  required: true,
});
const diameterField = createField({
  key: 'diameter',
  label: 'Diameter',
  type: 'number',
  unit: 'mm',
  min: 15,
  max: 1200,
  remembersLastValue: true,
});
const commentField = createField({
  key: 'comment',
  label: 'Comment',
  type: 'text',
  isMultiline: true,
});

function createValve(
  point: SitePoint,
  reference: string,
  type: string,
  diameter: number,
  depth: number,
  installedOn: string,
): SampleFeature {
  return {
    points: [point],
    attributes: { reference, type, diameter, depth, installed_on: installedOn },
  };
}

function createPipe(
  reference: string,
  material: string,
  diameter: number,
  ...points: SitePoint[]
): SampleFeature {
  return { points, attributes: { reference, material, diameter } };
}

/** From the bottom layer to the top one. */
export const SAMPLE_LAYERS: SampleLayer[] = [
  {
    name: 'Work areas',
    geometryType: 'polygon',
    color: '#2E9E5B',
    labelFieldKey: null,
    templateName: 'Work area',
    fields: [
      referenceField,
      createField({ key: 'start_date', label: 'Start date', type: 'date' }),
      commentField,
    ],
    features: [
      {
        points: [
          [11, -11],
          [25, -12],
          [24, -23],
          [11.5, -24],
        ],
        attributes: {
          reference: 'Pipe storage',
          start_date: '2027-02-01',
          comment: 'Fence off before delivery. Keep the footpath clear.',
        },
      },
    ],
  },
  {
    name: 'Pipes',
    geometryType: 'line',
    color: '#1F5FD1',
    labelFieldKey: null,
    templateName: 'Water pipe',
    fields: [
      { ...referenceField, isAutoNumbered: true, defaultValue: 'P-01' },
      createField({
        key: 'material',
        label: 'Material',
        type: 'choice',
        options: ['Ductile iron', 'Cast iron', 'HDPE', 'PVC'],
        remembersLastValue: true,
      }),
      diameterField,
      commentField,
    ],
    features: [
      createPipe(
        'P-01',
        'Ductile iron',
        200,
        [-2.2, 48],
        [-2, 26],
        [-2, 1],
        [-2.1, -28],
        [-1.8, -52],
      ),
      createPipe('P-02', 'Cast iron', 100, [-2, 1], [-17, 1.1], [-32, 0.8]),
      createPipe('P-03', 'HDPE', 110, [-2.05, 37], [4.8, 37]),
      createPipe('P-04', 'HDPE', 32, [-1.95, -40], [-5, -40]),
    ],
  },
  {
    name: 'Valves',
    geometryType: 'point',
    color: '#219DBB',
    labelFieldKey: 'reference',
    templateName: 'Water valve',
    fields: [
      { ...referenceField, isAutoNumbered: true, defaultValue: 'V-101' },
      createField({
        key: 'type',
        label: 'Type',
        type: 'choice',
        options: ['Gate', 'Butterfly', 'Hydrant'],
        required: true,
        remembersLastValue: true,
      }),
      diameterField,
      createField({ key: 'depth', label: 'Depth', type: 'number', unit: 'm', min: 0, max: 10 }),
      createField({ key: 'installed_on', label: 'Installed on', type: 'date' }),
      createField({ key: 'photos', label: 'Photos', type: 'photo' }),
      commentField,
    ],
    features: [
      createValve([-2, 26], 'V-101', 'Gate', 200, 1.15, '2019-03-12'),
      createValve([-2, 1], 'V-102', 'Butterfly', 200, 1.3, '2019-03-14'),
      createValve([-17, 1.1], 'V-103', 'Gate', 100, 0.95, '1987-06-02'),
      createValve([-2.1, -28], 'V-104', 'Gate', 200, 1.2, '2019-03-18'),
      createValve([4.8, 37], 'V-105', 'Hydrant', 100, 0.9, '2021-10-05'),
      createValve([-5, -40], 'V-106', 'Gate', 32, 0.75, '2024-05-22'),
    ],
  },
];
