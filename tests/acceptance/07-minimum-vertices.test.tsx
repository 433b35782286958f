import { screen } from '@testing-library/react-native';
import { insertTestFeature } from '@tests/support/builders';
import { convertFromGridOffset } from '@tests/support/lambertGrid';
import { pressMap } from '@tests/support/nativeMap';
import { openSurvey } from '@tests/support/openSurvey';
import { pressButton } from '@tests/support/renderApp';
import { buildGridVertex } from '@tests/support/surveyFixture';

import { createShape } from '@/domain/features/shape';
import { convertToMeasuredGeometry } from '@/storage/drafts/draftRepository';

const TRIANGLE = createShape('polygon', [
  buildGridVertex(0, 0),
  buildGridVertex(20, 0),
  buildGridVertex(10, 20),
]);

test('deleting a vertex of a triangle is refused with "minimum 3 vertices"', async () => {
  await openSurvey((context, { plots }) =>
    insertTestFeature(context, plots.id, convertToMeasuredGeometry(TRIANGLE)),
  );
  await pressMap(convertFromGridOffset(10, 5));
  await pressButton('Edit geometry');

  await pressButton('Delete vertex');

  expect(await screen.findByText(/minimum 3 vertices/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Vertices: 3')).toBeOnTheScreen();
});
