import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import type { AccuracyClass } from '@/domain/accuracyClass/types';
import { accuracyClassIntents } from '@/theme/accuracyClassColors';

interface ClassBadgeProps {
  accuracyClass: AccuracyClass;
}

export function ClassBadge({ accuracyClass }: ClassBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`accuracyClass.name.${accuracyClass}`)}
      intent={accuracyClassIntents[accuracyClass]}
    />
  );
}
