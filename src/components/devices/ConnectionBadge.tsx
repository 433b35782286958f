import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import type { IconName } from '@/components/shared/Icon';
import type { ConnectionState, ConnectionStatus } from '@/domain/devices/types';
import type { Intent } from '@/theme/colors';

import { RetryBadge } from './RetryBadge';

const APPEARANCE_BY_STATE: Record<ConnectionState, { intent: Intent; icon: IconName }> = {
  disconnected: { intent: 'neutral', icon: 'power' },
  connecting: { intent: 'warning', icon: 'refresh' },
  listening: { intent: 'success', icon: 'access-point' },
  connected: { intent: 'success', icon: 'check-circle' },
  lost: { intent: 'warning', icon: 'refresh' },
};

interface ConnectionBadgeProps {
  status: ConnectionStatus;
}

export function ConnectionBadge({
  status: { state, retryAtMs },
}: ConnectionBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (retryAtMs !== null) {
    return <RetryBadge key={retryAtMs} retryAtMs={retryAtMs} />;
  }
  return <Badge {...APPEARANCE_BY_STATE[state]} label={t(`devices.states.${state}`)} />;
}
