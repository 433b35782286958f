// Stands in for the native side of each library. Their JavaScript, and all of the app's, is real.
require('react-native-gesture-handler/jestSetup');

const { TextDecoder } = require('node:util');
const { runInThisContext } = require('node:vm');

const { NativeModules, ScrollView } = require('react-native');

// Wherever `Buffer` exists, @exodus/bytes expects Node's TextDecoder, which the preset replaces.
global.TextDecoder = TextDecoder;
// Expo's fetch needs its native module. Node's reaches the loopback servers that tests start.
global.fetch = runInThisContext('fetch');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// FlashList renders no rows until it has measured itself. Its own jestSetup.js does the same, but
// in version 2.0.2 also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Reanimated observes a scroll view by its native tag, which the preset's ScrollView mock lacks.
const SCROLL_VIEW_TAG = 1;
ScrollView.prototype.getScrollableNode = () => SCROLL_VIEW_TAG;

const createAsyncMock = (result) => jest.fn(async () => result);

Object.assign(NativeModules, {
  MLRNCameraModule: { setStop: createAsyncMock() },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: jest.fn(() => ({ remove: jest.fn() })), setLogLevel: jest.fn() },
  MLRNMapViewModule: {
    // No map is drawn, so a test that needs a viewport fires `regionDidChange` itself.
    getViewState: () => new Promise(() => undefined),
  },
  MLRNNetworkModule: { setConnected: jest.fn() },
  MLRNOfflineModule: {
    initialize: jest.fn(),
    getPacks: createAsyncMock([]),
    setMaximumAmbientCacheSize: createAsyncMock(),
  },
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: { addHeader: jest.fn(), removeHeader: jest.fn() },
  MLRNVectorSourceModule: {},
});
