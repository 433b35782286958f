import { getAttribute } from '@/domain/features/attributes';
import type { Attributes, AttributeValue } from '@/domain/features/types';
import { buildField } from '@tests/support/formBuilders';

import { evaluateForm, type FormRules, isFieldVisible } from './evaluateForm';
import { listFeatureFields } from './formFields';
import { toInputValue } from './inputValues';
import type { FieldDefinition, FieldType, InputValue } from './types';

function evaluateInputs(
  fields: FieldDefinition[],
  inputs: InputValue[],
  rules: Partial<FormRules> = {},
) {
  const { attributes, problems } = evaluateForm(
    { fields, inputs, media: [] },
    { storedAttributes: {}, language: 'en', checksRequired: true, ...rules },
  );
  return { attributes, problems: problems.map(({ problem }) => problem) };
}

/** Opens the form of a stored feature and saves it without a change. */
function saveUntouched(templateFields: FieldDefinition[], storedAttributes: Attributes) {
  const fields = listFeatureFields(templateFields, storedAttributes, []);
  const inputs = fields.map(({ key }) => toInputValue(getAttribute(storedAttributes, key), 'en'));
  const visibleFields = fields.filter((field) =>
    isFieldVisible(field, { fields, inputs, media: [] }),
  );
  return {
    ...evaluateInputs(fields, inputs, { storedAttributes }),
    visibleKeys: visibleFields.map(({ key }) => key),
  };
}

const leakField = buildField('Leak', 'boolean');
const readingField = buildField('Reading', 'number', {
  required: true,
  visibleWhen: { fieldKey: 'leak', value: true },
});

test.each([
  ['0', []],
  ['100', []],
  ['100.1', ['outOfRange']],
  ['-1', ['outOfRange']],
  ['1,500', ['ambiguous']],
  ['abc', ['invalid']],
  ['  ', ['required']],
])(
  'a required number from 0 to 100 typed as "%s" has the problems %j',
  (text, expectedProblems) => {
    const field = buildField('Opening', 'number', { required: true, min: 0, max: 100 });

    expect(evaluateInputs([field], [text]).problems).toEqual(expectedProblems);
  },
);

test('stores a decimal comma as a number', () => {
  expect(evaluateInputs([buildField('Depth', 'number')], ['1,5']).attributes).toEqual({
    depth: 1.5,
  });
});

test('"no" answers a required yes/no', () => {
  expect(evaluateInputs([{ ...leakField, required: true }], [false]).problems).toEqual([]);
});

test('a required photo field needs a photo', () => {
  expect(
    evaluateInputs([buildField('Photo', 'photo', { required: true })], [null]).problems,
  ).toEqual(['required']);
});

test('a hidden field is not required', () => {
  expect(evaluateInputs([leakField, readingField], [false, null]).problems).toEqual([]);
});

test('a value typed in a field that is then hidden is not stored', () => {
  expect(evaluateInputs([leakField, readingField], [false, '40']).attributes).toEqual({
    leak: false,
  });
});

test('a field that depends on a hidden field is hidden', () => {
  const alarmField = buildField('Alarm', 'text', {
    visibleWhen: { fieldKey: 'reading', value: '40' },
  });
  const fields = [leakField, readingField, alarmField];

  expect(isFieldVisible(alarmField, { fields, inputs: [false, '40', null], media: [] })).toBe(
    false,
  );
});

test.each([
  [false, []],
  [true, ['required']],
])('emptying a stored reading beside leak=%s has the problems %j', (hasLeak, expectedProblems) => {
  const storedAttributes = { leak: true, reading: 40 };
  const fields = listFeatureFields([leakField, readingField], storedAttributes, []);

  const { problems } = evaluateInputs(fields, [hasLeak, null], { storedAttributes });

  expect(problems).toEqual(expectedProblems);
});

test('a condition on the number 1.5 is met by "1,50"', () => {
  const noteField = buildField('Note', 'text', {
    visibleWhen: { fieldKey: 'depth', value: '1.5' },
  });
  const fields = [buildField('Depth', 'number'), noteField];

  expect(isFieldVisible(noteField, { fields, inputs: ['1,50', null], media: [] })).toBe(true);
});

test.each<[AttributeValue, FieldType, InputValue, AttributeValue]>([
  ['110', 'number', '125', 125],
  [110, 'text', '110 PE', '110 PE'],
  ['PE', 'multipleChoice', ['PE', 'PVC'], ['PE', 'PVC']],
])('the stored value %j is edited as its new type %s', (size, type, input, expectedValue) => {
  const fields = listFeatureFields([buildField('Size', type)], { size }, []);

  const { attributes } = evaluateInputs(fields, [input], { storedAttributes: { size } });

  expect([fields[0]?.type, attributes.size]).toEqual([type, expectedValue]);
});

test('a field named "constructor" starts empty', () => {
  expect(saveUntouched([buildField('Constructor', 'text')], {}).attributes).toEqual({
    constructor: null,
  });
});

test.each<[string, FieldDefinition[], AttributeValue]>([
  ['its field is removed', [], 0.1 + 0.2],
  ['its text field becomes a number', [buildField('Reading', 'number')], 'unknown'],
  ['its field becomes a photo', [buildField('Reading', 'photo')], 'high'],
  ['its option is removed', [buildField('Reading', 'choice', { options: ['low'] })], 'high'],
  ['its limits narrow', [buildField('Reading', 'number', { max: 10 })], 40],
  ['its field gets a condition', [leakField, readingField], 40],
])('a stored value stays visible and unchanged after %s', (_name, fields, reading) => {
  expect(saveUntouched(fields, { reading })).toMatchObject({
    attributes: { reading },
    problems: [],
    visibleKeys: expect.arrayContaining(['reading']),
  });
});
