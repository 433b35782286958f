import type { ReactElement } from 'react';

import { findLastSentence } from '@/domain/devices/logText';
import { useLogLines } from '@/hooks/devices/useLogLines';

import { RawLines } from './RawLines';

interface LastSentenceProps {
  deviceId: string;
}

export function LastSentence({ deviceId }: LastSentenceProps): ReactElement | null {
  const sentence = findLastSentence(useLogLines(deviceId));
  return sentence === undefined ? null : <RawLines lines={[sentence]} />;
}
