import type { AttributeValue } from '@/domain/features/types';
import { buildField } from '@tests/support/formBuilders';

import { getInitialValue, incrementSequence } from './initialValues';
import { CURRENT_DATE_DEFAULT } from './types';

test.each<[AttributeValue, AttributeValue]>([
  ['V-101', 'V-102'],
  ['A-009', 'A-010'],
  ['99', '100'],
  ['2027-07b', '2027-08b'],
  [41, 42],
  ['valve', null],
])('the value after %j is %j', (value, expectedValue) => {
  expect(incrementSequence(value)).toBe(expectedValue);
});

test('the current date is the local one, shortly after midnight too', () => {
  const field = buildField('Visited', 'date', { defaultValue: CURRENT_DATE_DEFAULT });

  expect(getInitialValue(field, {}, new Date(2027, 0, 8, 0, 5))).toBe('2027-01-08');
});

test('a remembered option that the template no longer lists falls back to the default', () => {
  const field = buildField('Type', 'choice', {
    options: ['Valve'],
    defaultValue: 'Valve',
    remembersLastValue: true,
  });

  expect(getInitialValue(field, { type: 'Meter' }, new Date())).toBe('Valve');
});

test('a text sequence restarts when its field becomes a number', () => {
  const field = buildField('Reference', 'number', { isAutoNumbered: true, defaultValue: 1 });

  expect(getInitialValue(field, { reference: 'V-101' }, new Date())).toBe(1);
});
