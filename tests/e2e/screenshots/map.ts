import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('map', {
  project: ({ openProject }) => openProject(),
});
