import { readFileSync } from 'node:fs';
import { setImmediate as waitForNextTick } from 'node:timers/promises';

import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNativeFeedback } from './createNativeFeedback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const player = { seekTo: jest.fn(), play: jest.fn() };

async function playTones(toneCount: number): Promise<void> {
  const feedback = createNativeFeedback();
  for (let index = 0; index < toneCount; index++) {
    feedback.playTone('accuracyLost');
    await waitForNextTick();
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
});

test('a tone sounds in silent mode, without pausing other audio', async () => {
  await playTones(1);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a repeated tone plays from its start each time', async () => {
  await playTones(2);

  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test('a repeated tone reuses its player', async () => {
  await playTones(2);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('an audio failure is only logged', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is busy'));

  await playTones(1);

  expect(warn).toHaveBeenCalledWith('Cannot play tone=accuracyLost', expect.any(Error));
});

test('losing and regaining the accuracy sound different', () => {
  const lostTone = readFileSync('src/assets/tones/accuracy-lost.wav');

  expect(lostTone.equals(readFileSync('src/assets/tones/accuracy-restored.wav'))).toBe(false);
});
