export const mapTexts = {
  title: 'Map',
  query: 'Query',
  export: 'Export',
  importFile: 'Import a file',
  projectSettings: 'Project settings',
  followPosition: 'Follow my position',
  waitingForPosition: 'The map will centre on you as soon as there is a position.',
  resetNorth: 'Turn the map to north',
  matchCount_one: '{{count}} match',
  matchCount_other: '{{count, integer}} matches',
  clearMatches: 'Clear the highlighted matches',
  activeLayer: {
    title: 'Active layer',
    hint: 'New features of its type go into this layer.',
    choose: 'Choose a layer',
    empty: 'This project has no layer to record into.',
  },
};
