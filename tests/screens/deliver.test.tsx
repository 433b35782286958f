import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMeasurement, buildVertex, insertTestFeature } from '@tests/support/builders';
import { convertFromGridOffset } from '@tests/support/lambertGrid';
import { listMapFeatures } from '@tests/support/nativeMap';
import { openSurvey } from '@tests/support/openSurvey';
import { flushPendingWork, pressButton, typeText } from '@tests/support/renderApp';

test('a finding of the project check opens its feature and circles it on the map', async () => {});
