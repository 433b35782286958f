import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WmsForm } from '@/components/backgrounds/WmsForm';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { useWmsFormValuesQuery, type WmsEditorTarget } from '@/hooks/backgrounds/useWmsEditor';

export function WmsEditorScreen({ route }: StaticScreenProps<WmsEditorTarget>): ReactElement {
  const { t } = useTranslation();
  const valuesQuery = useWmsFormValuesQuery(route.params.layerId);
  return (
    <QueryBoundary query={valuesQuery} screenTitle={t('backgrounds.wms.title')}>
      {(initialValues) => <WmsForm target={route.params} initialValues={initialValues} />}
    </QueryBoundary>
  );
}
