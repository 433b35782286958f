export const commonTexts = {
  errors: {
    unexpected: 'Something went wrong. Your saved data is safe. Try again.',
    cancelled: 'Cancelled.',
    notFound: 'This item no longer exists.',
    storageFull: 'This device is out of storage. Free some space, then try again.',
    writeFailed: 'Jalon could not save to this device. Nothing was changed. Try again.',
  },
};
