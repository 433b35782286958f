import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureFormEditor } from '@/components/forms/FeatureFormEditor';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import type { FeatureId } from '@/domain/features/types';
import { useFeatureFormQuery } from '@/hooks/forms/useFeatureForm';

type FeatureFormScreenProps = StaticScreenProps<{
  featureId: FeatureId;
  /** For a line that is still being recorded: Save stores the values, and the draft stays one. */
  keepsDraft?: boolean;
}>;

export function FeatureFormScreen({ route }: FeatureFormScreenProps): ReactElement {
  const { featureId, keepsDraft = false } = route.params;
  const { t } = useTranslation();
  return (
    <QueryBoundary query={useFeatureFormQuery(featureId)} screenTitle={t('forms.title')}>
      {(featureForm) => (
        <FeatureFormEditor key={featureId} featureForm={featureForm} keepsDraft={keepsDraft} />
      )}
    </QueryBoundary>
  );
}
