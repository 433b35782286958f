import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { usePolledValue } from '@/hooks/devices/usePolledValue';

interface RetryBadgeProps {
  retryAtMs: number;
}

export function RetryBadge({ retryAtMs }: RetryBadgeProps): ReactElement {
  const { t } = useTranslation();
  const seconds = Math.round((retryAtMs - usePolledValue(Date.now)) / 1000);
  const label = seconds > 0 ? t('devices.retryIn', { seconds }) : t('devices.states.connecting');
  return <Badge intent="warning" icon="refresh" label={label} />;
}
