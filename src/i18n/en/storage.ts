export const storageTexts = {
  crash: {
    title: 'Something went wrong',
    message: 'Your measurements are saved. Open the project again to resume where you stopped.',
    restart: 'Back to projects',
  },
  recovery: {
    title: 'Your data could not be opened',
    keepApp: 'Do not uninstall Jalon or clear its storage: that would delete your projects.',
    share: 'Share the data file',
    shareFailed: 'The file could not be shared. Check the free space, then try again.',
  },
  errors: {
    damaged: 'Jalon cannot read its data file. The file has not been changed.',
    partlyDamaged: 'Part of Jalon’s data file is damaged. Back up the projects that still open.',
    newerVersion: 'Your data was saved by a newer version of Jalon. Update the app to open it.',
    migrationFailed:
      'Jalon could not prepare your data for this version. Nothing was changed. Check the free space, then try again.',
  },
};
