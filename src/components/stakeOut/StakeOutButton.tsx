import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '@/components/map/MapButton';
import type { MapPartProps } from '@/components/map/types';

export function StakeOutButton({ project }: Pick<MapPartProps, 'project'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MapButton
      icon="flag-outline"
      label={t('stakeOut.action')}
      onPress={() => navigation.navigate('StakeTargets', { projectId: project.id })}
    />
  );
}
