import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { nativeCompass } from './nativeCompass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
}));

const displayModule = { getRotationDeg: jest.fn() };
Object.assign(globalThis.expo.modules, { AndroidDisplay: displayModule });

async function readScreenHeadingDeg(magHeading: number) {
  const onHeading = jest.fn();
  await nativeCompass.watchHeading(onHeading);
  const [emitHeading] = jest.mocked(watchHeadingAsync).mock.lastCall;
  await emitHeading({ magHeading, trueHeading: -1, accuracy: 3 });
  return onHeading.mock.lastCall[0].magneticHeadingDeg;
}

beforeEach(() => jest.mocked(getOrientationAsync).mockResolvedValue(Orientation.LANDSCAPE_RIGHT));

test('adds a quarter turn for an iPhone whose top edge points to the left', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await readScreenHeadingDeg(300)).toBe(30);
});

test('adds nothing for an Android tablet whose natural orientation is landscape', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  displayModule.getRotationDeg.mockReturnValue(0);

  expect(await readScreenHeadingDeg(300)).toBe(300);
});
