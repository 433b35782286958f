export const archiveTexts = {
  backUp: 'Back up project',
  description:
    'One .jalon file holds the whole project: layers, forms, measurements, photos, tracks, targets and drafts. Open it in Jalon on any device, or unzip it for your GIS.',
  rasters: 'Include local rasters',
  rastersHint: 'Orthophotos can make the file very large',
  write: 'Create project file',
  writing: 'Writing the project file…',
  ready: 'Project file ready',
  keepElsewhere:
    'The backup is complete once the file is outside Jalon. Share it, or save it to a folder.',
  saveToDirectory: 'Save to folder',
  open: 'Open a project file',
  opening: 'Opening the project…',
  opened: 'Project added',
  status: {
    never: 'Never backed up',
    current: 'Backed up {{time}}',
    outdated: 'Backed up {{time}}, edited since',
  },
  errors: {
    projectChanged: 'The project changed while it was being copied. Try again.',
    notArchive:
      '{{fileName}} is not a Jalon project file. To load GIS or CAD data, open a project and choose Import.',
    newerVersion: '{{fileName}} was made by a newer version of Jalon. Update the app to open it.',
  },
};
