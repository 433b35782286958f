export const geodesyTexts = {
  defaultLayers: { point: 'Points', line: 'Lines', polygon: 'Surfaces' },
  defaultForm: {
    title: 'General survey',
    name: 'Name',
    condition: 'Condition',
    good: 'Good',
    fair: 'Fair',
    poor: 'Poor',
    width: 'Width',
    comment: 'Comment',
  },
  errors: {
    invalidGtx: 'This file is not a geoid grid in GTX format, or it is damaged.',
  },
};
