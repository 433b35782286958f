import { COMMA_DIALECT, formatCsvRow, getLocaleCsvDialect } from './csvText';

test.each(['=1+1', '+cmd', '-A1', '@SUM(A1)'])('escapes the formula %s', (text) => {
  expect(formatCsvRow([text], COMMA_DIALECT)).toBe(`'${text}\r\n`);
});

test('leaves a negative number a number', () => {
  expect(formatCsvRow([-1.5, '-2.5'], COMMA_DIALECT)).toBe('-1.5,-2.5\r\n');
});

test('writes semicolons and decimal commas for a French spreadsheet', () => {
  expect(formatCsvRow([1.5, 'v1.2', null], getLocaleCsvDialect('fr-FR'))).toBe('1,5;v1.2;\r\n');
});
