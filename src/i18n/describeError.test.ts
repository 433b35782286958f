import { createI18n } from './createI18n';
import { describeError } from './describeError';

test('names a full disk as the cause of a failed file copy', () => {
  const { t } = createI18n('en');

  const text = describeError(t, new Error('write failed: ENOSPC (No space left on device)'));

  expect(text).toBe('This device is out of storage. Free some space, then try again.');
});
