import { matchesProjectName } from './matchesProjectName';

test('accepts a name that differs only by what a keyboard substitutes', () => {
  expect(matchesProjectName('coeur d’ilot ', "Cœur d'îlot")).toBe(true);
});

test('rejects the beginning of the name', () => {
  expect(matchesProjectName('Rue des', 'Rue des Lilas')).toBe(false);
});
