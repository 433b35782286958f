export const projectsTexts = {
  empty: {
    title: 'No project yet',
    message:
      'A project holds your layers, forms and coordinate system. Everything stays on this device.',
  },
  newProject: 'New project',
  search: 'Search projects',
  closeSearch: 'Close search',
  editedAt: 'edited {{time}}',
  draftCount_one: '{{count}} draft',
  draftCount_other: '{{count}} drafts',
  menu: 'Options for {{name}}',
  settings: 'Project settings',
  duplicating: 'Duplicating the project…',
  duplicated: 'Project duplicated',
  renameTitle: 'Rename project',
  delete: {
    title: 'Delete this project?',
    message:
      'Its layers, photos and tracks will be deleted from this device, with {{features}}. This cannot be undone.',
    typeName: 'Type “{{name}}” to confirm',
    done: 'Project deleted',
  },
};
