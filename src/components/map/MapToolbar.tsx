import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DevicesToolbarButton } from '@/components/devices/DevicesToolbarButton';
import { IconButton } from '@/components/shared/IconButton';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { spacing } from '@/theme/metrics';

import { ActiveLayerPicker } from './ActiveLayerPicker';
import { MapButton } from './MapButton';
import { MapMenu } from './MapMenu';
import { useActiveTool } from './mapTools';
import type { MapPartProps } from './types';

export function MapToolbar({ project, layers }: MapPartProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const tool = useActiveTool();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const projectId = project.id;

  return (
    <>
      <View style={styles.row}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        <View style={styles.middle}>
          {isWideLayout && !tool && <ActiveLayerPicker project={project} layers={layers} />}
        </View>
        <MapButton
          icon="filter-outline"
          label={t('map.query')}
          onPress={() => navigation.navigate('Query', { projectId })}
        />
        <DevicesToolbarButton />
        <MapButton
          icon="export-variant"
          label={t('map.export')}
          onPress={() => navigation.navigate('Export', { projectId })}
        />
        <MapButton
          icon="dots-vertical"
          label={t('common.more')}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && <MapMenu project={project} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs + 2 },
  middle: { flex: 1, alignItems: 'flex-start' },
});
