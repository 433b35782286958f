import { setImmediate as waitForNextTick } from 'node:timers/promises';

import { AppState, type AppStateStatus } from 'react-native';

import { createNativeSystem } from './createNativeSystem';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

test('releasing one wake lock keeps the other', async () => {
  const system = createNativeSystem();
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();

  releaseFirstLock();
  await waitForNextTick();

  expect(mockActiveTags.size).toBe(1);
});

test.each<[AppStateStatus, boolean[]]>([
  ['active', [true]],
  ['background', [false]],
  ['inactive', []],
])('the %s state reports isInForeground=%j', (state, expectedValues) => {
  const reportedValues: boolean[] = [];
  createNativeSystem().subscribeToForeground((value) => reportedValues.push(value));

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(reportedValues).toEqual(expectedValues);
});
