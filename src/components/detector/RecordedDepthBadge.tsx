import { type ReactElement, useEffect, useState } from 'react';

import { Badge } from '@/components/shared/Badge';
import type { DetectorReading } from '@/domain/features/types';
import { useReadingFormatters } from '@/hooks/detector/useDetector';

const DISPLAY_DURATION_MS = 10_000;

interface RecordedDepthBadgeProps {
  reading: DetectorReading;
}

/** Confirms each new `reading` for a few seconds. */
export function RecordedDepthBadge({ reading }: RecordedDepthBadgeProps): ReactElement | null {
  const { formatDepth } = useReadingFormatters();
  const [expiredReading, setExpiredReading] = useState<DetectorReading | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredReading(reading), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [reading]);

  return reading === expiredReading ? null : (
    <Badge isFloating intent="success" icon="check" label={formatDepth(reading)} />
  );
}
