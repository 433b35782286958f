import { Layer as MapLayer } from '@maplibre/maplibre-react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { createIdFilter } from '@/domain/symbology/styleLayers';
import { buildField } from '@tests/support/formBuilders';
import { pressLast, renderAppWithForm } from '@tests/support/formScreens';
import { openProject, pressButton, typeText } from '@tests/support/renderApp';

test('type = "valve" AND depth > 1 counts and highlights 2 of 5 features', async () => {
  await renderAppWithForm(
    [
      buildField('Type', 'choice', { options: ['valve', 'hydrant'] }),
      buildField('Depth', 'number'),
    ],
    [
      { type: 'valve', depth: 1.2 },
      { type: 'valve', depth: 1 },
      { type: 'hydrant', depth: 1.5 },
      { type: 'valve', depth: 10 },
      { type: 'valve', depth: null },
    ],
  );
  await openProject('Test');

  await pressButton('Query');
  await pressLast('radio', 'valve');
  await pressButton('Add condition');
  await pressLast('button', 'Field');
  await pressLast('radio', 'Depth');
  await pressLast('button', 'Comparison');
  await pressLast('radio', 'more than');
  await typeText('Value', '1');

  expect(await screen.findByText('2 matches out of 5')).toBeOnTheScreen();

  await pressButton('Show on map');

  await waitFor(() => {
    const haloFilters = screen
      .UNSAFE_getAllByType(MapLayer)
      .filter(({ props }) => props.id.endsWith('point-halo'))
      .flatMap(({ props }) => props.filter.at(-1));
    expect(haloFilters).toContainEqual(createIdFilter([1, 4], 'include'));
  });
});
