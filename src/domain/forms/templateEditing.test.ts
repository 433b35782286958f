import { buildField } from '@tests/support/formBuilders';

import { createFieldKey } from './fields';
import {
  type FieldSettings,
  parseFieldSettings,
  parseOptionsText,
  type SettingsProblem,
  toFieldSettings,
} from './fieldSettings';
import { createStarterFields, STARTER_TEMPLATE_IDS } from './starterTemplates';
import { removeField, replaceField } from './templateEditing';

const typeField = buildField('Type', 'choice', { options: ['Valve', 'Meter'] });
const serialField = buildField('Serial', 'text', {
  visibleWhen: { fieldKey: 'type', value: 'Meter' },
});

function parseSettings(changes: Partial<FieldSettings>) {
  return parseFieldSettings(
    { ...toFieldSettings(buildField('Depth', 'number'), 'en'), ...changes },
    'en',
  );
}

test.each([
  ['Diamètre (mm)', [], 'diametre_mm'],
  ['2nd visit', [], 'field_2nd_visit'],
  ['Type', ['TYPE', 'type_2'], 'type_3'],
  ['深さ', [], 'field'],
])('the label "%s" beside the keys %j gets the key %s', (label, usedKeys, expectedKey) => {
  expect(createFieldKey(label, usedKeys)).toBe(expectedKey);
});

test('renaming a field keeps its key', () => {
  expect(replaceField([typeField], 'type', buildField('Kind', 'text'))[0]?.key).toBe('type');
});

test('removing a field drops the conditions on it', () => {
  expect(removeField([typeField, serialField], 'type')[0]?.visibleWhen).toBeNull();
});

test('removing an option drops the conditions on it', () => {
  const fields = replaceField([typeField, serialField], 'type', {
    ...typeField,
    options: ['Valve'],
  });

  expect(fields[1]?.visibleWhen).toBeNull();
});

test.each(['Oak\r\n\r\n Ash, common \nOak', 'Oak;Ash, common', 'Oak\tAsh, common'])(
  'reads two options from %j',
  (text) => {
    expect(parseOptionsText(text)).toEqual(['Oak', 'Ash, common']);
  },
);

test.each<[SettingsProblem, Partial<FieldSettings>]>([
  ['label', { label: ' ' }],
  ['options', { type: 'choice' }],
  ['limitOrder', { minText: '5', maxText: '1' }],
  ['firstNumber', { type: 'text', isAutoNumbered: true, defaultInput: 'V-' }],
  ['conditionValue', { conditionFieldKey: 'type' }],
])('reports the problem "%s" for %j', (problem, changes) => {
  expect(parseSettings(changes).problems).toMatchObject([{ problem }]);
});

test('refuses a default value outside the limits', () => {
  expect(parseSettings({ maxText: '10', defaultInput: '11' }).numberProblems).toEqual([
    { name: 'defaultInput', problem: 'outOfRange' },
  ]);
});

test.each(['en', 'fr'] as const)(
  'every starter field in %s passes through the editor unchanged',
  (language) => {
    for (const field of STARTER_TEMPLATE_IDS.flatMap((starterId) =>
      createStarterFields(starterId, language),
    )) {
      expect(parseFieldSettings(toFieldSettings(field, language), language)).toEqual({
        field: { ...field, key: '' },
        problems: [],
        numberProblems: [],
      });
    }
  },
);
