export const editingTexts = {
  errors: {
    minimumPoint: 'A point keeps its only vertex. Delete the point from its sheet.',
    minimumLine: 'This vertex cannot be deleted: minimum 2 vertices for a line.',
    minimumPolygon: 'This vertex cannot be deleted: minimum 3 vertices for a surface.',
    splitAtEnd: 'Select a vertex between the two ends of the line.',
  },
};
