import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBadge } from '@/components/devices/ConnectionBadge';
import { Badge } from '@/components/shared/Badge';
import { useCorrectionState } from '@/hooks/devices/useNtrip';

interface NtripBadgeProps {
  isEnabled: boolean;
}

export function NtripBadge({ isEnabled }: NtripBadgeProps): ReactElement {
  const { t } = useTranslation();
  const status = useCorrectionState((state) => state.status);
  if (status.state !== 'disconnected') {
    return <ConnectionBadge status={status} />;
  }
  if (status.error !== null) {
    return <Badge intent="danger" icon="lock-outline" label={t('devices.ntrip.refused')} />;
  }
  return (
    <Badge intent="neutral" label={t(isEnabled ? 'devices.ntrip.standby' : 'devices.ntrip.off')} />
  );
}
