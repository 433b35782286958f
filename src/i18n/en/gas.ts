export const gasTexts = {
  units: { ppm: 'ppm', 'ppm·m': 'ppm·m', '% LEL': '% LEL', '% vol': '% vol', '%': '%' },
  live: {
    value: '{{value}} {{unit}}',
    alarm: 'Alarm: {{value}} {{unit}}',
    setUp: 'Set up the gas tracker',
    noPosition: 'Gas not mapped: no position',
    writeFailed: 'Gas not saved: free some space',
  },
  field: {
    title: 'Readings',
    label: 'Value to record',
    hint: 'While a map is open, readings go to a layer named after this tracker.',
    waiting: 'Waiting for the tracker to send a number',
    choose: 'Choose it in the last sentence',
    number: 'Field {{number}}',
    chosen: 'Field {{number}} · now {{value}}',
  },
  scale: {
    title: 'Alarm',
    unit: 'Unit of the readings',
    hint: 'Each reading keeps the colour that it gets when it is recorded.',
    threshold: 'Alarm threshold',
    thresholdLabel: 'Alarm from',
  },
  import: {
    title: 'Import gas readings',
    emptyTitle: 'Map a tracker’s log',
    emptyMessage:
      'Choose a CSV file with a value on each row, and coordinates or a time. Rows with only a time are placed along your track log.',
    choose: 'Choose a CSV file',
    columns: { value: 'Value', time: 'Time', date: 'Separate date' },
    localTime: 'Local time',
    day: 'Day of the readings',
    trackHint: 'Rows without coordinates are placed along the track log, by their time.',
    hasCoordinates: 'The file has coordinates',
    crs: '{{crsName}}, or longitude and latitude',
    found_one: '{{count}} reading located',
    found_other: '{{count, integer}} readings located',
    alarmCount_one: '{{count}} reaches the alarm threshold.',
    alarmCount_other: '{{count, integer}} reach the alarm threshold.',
    noneFound:
      'No reading is located yet. Choose the value column, and the time or the coordinates.',
    action_one: 'Import {{count}} reading',
    action_other: 'Import {{count, integer}} readings',
    done_one: '{{count}} reading imported',
    done_other: '{{count, integer}} readings imported',
  },
  errors: {
    tooManyRows:
      '{{fileName}} has more than {{limit, integer}} rows. Split it and import each part.',
  },
};
