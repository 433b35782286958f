import { createField } from '@/domain/forms/fields';

import { getFeatureTitle } from './featureTitle';

test('the fix type of a reimported feature is not its title', () => {
  const fields = [createField({ key: 'fix_type', label: 'fix_type', type: 'text' })];

  expect(getFeatureTitle({ id: 7, attributes: { fix_type: 'rtkFixed' } }, fields)).toBe('#7');
});
