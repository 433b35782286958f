export const storageTexts = {
  errors: {
    damaged: 'Jalon cannot read its data file. The file has not been changed.',
    newerVersion: 'Your data was saved by a newer version of Jalon. Update the app to open it.',
    migrationFailed:
      'Jalon could not prepare your data for this version. Nothing was changed. Check the free space, then try again.',
  },
};
