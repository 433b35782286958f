import type { ReactNode } from 'react';

import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import { useLiveVertex } from '@/hooks/accuracyClass/useLiveVertex';

import { ClassSummary } from './ClassSummary';

interface LiveClassProps {
  settings: AccuracyClassSettings;
  crsCode: string;
}

export function LiveClass({ settings, crsCode }: LiveClassProps): ReactNode {
  const vertex = useLiveVertex(crsCode);
  return vertex && <ClassSummary vertices={[vertex]} settings={settings} />;
}
