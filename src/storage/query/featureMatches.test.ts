import type { Attributes, AttributeValue } from '@/domain/features/types';
import type { QueryCondition, QueryJoiner, QueryOperator } from '@/domain/query/types';
import { searchFeatures } from '@/services/features/searchFeatures';
import { loadFeatureForm, saveFeatureForm } from '@/services/forms/featureForm';
import { capturePhotos } from '@/services/media/formMedia';
import { insertTestFeature } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { insertLayerWithForm } from '@tests/support/formBuilders';

import { findQueryMatches } from './featureMatches';

/** Inserts one feature for each row. Their ids count from 1. */
async function insertFeatures(rows: Attributes[]) {
  const context = await createTestContext();
  const { id: layerId } = await insertLayerWithForm(context, []);
  for (const attributes of rows) {
    await insertTestFeature(context, layerId, { attributes });
  }
  async function findIds(conditions: QueryCondition[], joiner: QueryJoiner = 'AND') {
    const query = { layerId, conditions, joiner };
    return (await context.database.read((session) => findQueryMatches(session, query))).featureIds;
  }
  return { context, layerId, findIds };
}

test.each<[string, QueryOperator, QueryCondition['value'], AttributeValue[], number[]]>([
  ['equals ignores case and accents', 'equals', 'eclate', ['Éclaté', 'Éclatée'], [1]],
  ['equals expands a ligature', 'equals', 'noeud', ['Nœud', 'Noeud', 'Nud'], [1, 2]],
  ['equals ignores the case of Cyrillic', 'equals', 'люк', ['Люк'], [1]],
  ['equals ignores the form of an apostrophe', 'equals', 'l’eau', ["l'eau", 'l’eau'], [1, 2]],
  [
    'equals finds an option of a former multiple choice',
    'equals',
    'Lean',
    [['Lean'], 'Lean', ['Clean']],
    [1, 2],
  ],
  ['contains has no wildcards', 'contains', '[*?%_]', ['a[*?%_]b', 'a*b', 'abcd'], [1]],
  ['startsWith matches only the start', 'startsWith', 'v-1', ['V-101', 'AV-101'], [1]],
  ['greaterThan compares numbers numerically', 'greaterThan', 9, [10, 9, 1], [1]],
  ['greaterThan skips text in a number field', 'greaterThan', 1, ['unknown', '2 or 3', 2], [3]],
  ['greaterThan reads a number stored as text', 'greaterThan', 9, ['10', '9,5', '8'], [1, 2]],
  ['lessThan skips a missing value', 'lessThan', 1, [null, 0], [2]],
  ['notEquals matches a missing value', 'notEquals', 'a', ['a', 'b', null], [2, 3]],
  [
    'a date comparison skips other text',
    'greaterOrEqual',
    '2020-01-01',
    ['2020-01-01', '2019-12-31', 'soon'],
    [1],
  ],
  ['"no" differs from no answer', 'equals', false, [true, false, null], [2]],
  ['includes matches a whole option', 'includes', 'Lean', [['Cavity', 'Lean'], ['Clean']], [1]],
  ['excludes matches an empty multiple choice', 'excludes', 'Lean', [['Lean'], null], [2]],
  ['isEmpty treats 0 and false as values', 'isEmpty', null, [null, '', [], 0, false], [1, 2, 3]],
])('%s', async (_name, op, value, storedValues, expectedIds) => {
  const { findIds } = await insertFeatures(storedValues.map((storedValue) => ({ a: storedValue })));

  expect(await findIds([{ field: 'a', op, value }])).toEqual(expectedIds);
});

test.each(['a.b', 'size "in"', 'a[0]', 'back\\slash', "l'état", '$'])(
  'queries the attribute named %s',
  async (name) => {
    const { findIds } = await insertFeatures([{ [name]: 1 }, { [name]: 2 }]);

    expect(await findIds([{ field: name, op: 'equals', value: 2 }])).toEqual([2]);
  },
);

test('OR never matches a draft', async () => {
  const { context, layerId, findIds } = await insertFeatures([{ a: 1 }, { a: 2 }, { a: 3 }]);
  await insertTestFeature(context, layerId, { attributes: { a: 3 }, status: 'draft' });

  const conditions = [1, 3].map((value) => ({ field: 'a', op: 'equals' as const, value }));

  expect(await findIds(conditions, 'OR')).toEqual([1, 3]);
});

test('isEmpty finds the features without a saved photo', async () => {
  const { context, findIds } = await insertFeatures([{}, {}]);
  await capturePhotos(context, { featureId: 1, fieldKey: 'photo' }, 'camera');
  await capturePhotos(context, { featureId: 2, fieldKey: 'photo' }, 'camera');
  await saveFeatureForm(context, await loadFeatureForm(context, 1), {});

  expect(await findIds([{ field: 'photo', op: 'isEmpty', value: null }])).toEqual([2]);
});

test('a search needs each word in some value, and ignores attribute names', async () => {
  const { context, layerId } = await insertFeatures([
    { type: 'Vanne', rue: 'Allée Verte' },
    { type: 'Vanne' },
    { vanne: 'allee' },
  ]);

  expect(
    await searchFeatures(context, { layerId, searchText: 'ALLEE vanne', order: 'newest' }),
  ).toEqual([1]);
});

test('a search finds a number by its decimal comma', async () => {
  const { context, layerId } = await insertFeatures([{ depth: 1.25 }, { depth: 125 }]);

  expect(await searchFeatures(context, { layerId, searchText: '1,25', order: 'newest' })).toEqual([
    1,
  ]);
});

test('the distance order follows a line and not its bounding box', async () => {
  const { context, layerId } = await insertFeatures([]);
  const lineId = await insertTestFeature(context, layerId, {
    geometry: {
      type: 'LineString',
      coordinates: [
        [3, 46.51],
        [3.01, 46.5],
      ],
    },
  });
  const pointId = await insertTestFeature(context, layerId, {
    geometry: { type: 'Point', coordinates: [3.001, 46.5] },
  });

  expect(await searchFeatures(context, { layerId, searchText: '', order: [3, 46.5] })).toEqual([
    pointId,
    lineId,
  ]);
});
