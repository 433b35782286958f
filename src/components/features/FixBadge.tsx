import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import type { FixType } from '@/domain/position/types';

interface FixBadgeProps {
  fixType: FixType;
}

export function FixBadge({ fixType }: FixBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`position.fixType.${fixType}`);
  return fixType === 'rtkFixed' ? (
    <Badge intent="success" icon="check-circle" label={label} />
  ) : (
    <Badge intent={fixType === 'rtkFloat' ? 'warning' : 'neutral'} label={label} />
  );
}
