import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LayerFeatureCount } from '@/components/layers/LayerFeatureCount';
import { LayerSymbol } from '@/components/layers/LayerSymbol';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { Touchable } from '@/components/shared/Touchable';
import { sortByDrawOrder } from '@/domain/layers/drawOrder';
import { useActivateLayer } from '@/hooks/layers/useLayerMutations';
import { sizes, spacing } from '@/theme/metrics';

import type { MapPartProps } from './types';

export function ActiveLayerPicker({ project, layers }: MapPartProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activation = useActivateLayer();
  const [isOpen, setIsOpen] = useState(false);
  const editableLayers = sortByDrawOrder(layers.filter((layer) => layer.editable)).reverse();
  const activeLayer = editableLayers.find((layer) => layer.id === project.activeLayerId);

  function handleNewLayer(): void {
    setIsOpen(false);
    navigation.navigate('NewLayer', { projectId: project.id });
  }

  return (
    <>
      <Touchable
        aria-label={t('map.activeLayer.title')}
        aria-valuetext={activeLayer?.name}
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      >
        {activeLayer && <LayerSymbol layer={activeLayer} />}
        <AppText variant="heading" numberOfLines={1} style={styles.name}>
          {activeLayer?.name ?? t('map.activeLayer.choose')}
        </AppText>
        <Icon name="chevron-down" size={22} />
        {activeLayer && (
          <AppText variant="caption" isMuted style={styles.count}>
            <LayerFeatureCount layer={activeLayer} />
          </AppText>
        )}
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('map.activeLayer.title')}
          subtitle={t('map.activeLayer.hint')}
          footer={
            <Button
              variant="outline"
              icon="plus"
              label={t('layers.newLayer')}
              onPress={handleNewLayer}
            />
          }
          onClose={() => setIsOpen(false)}
        >
          {editableLayers.length === 0 ? (
            <AppText isMuted>{t('map.activeLayer.empty')}</AppText>
          ) : (
            <ListCard>
              {editableLayers.map((layer) => (
                <ListRow
                  key={layer.id}
                  leading={<LayerSymbol layer={layer} />}
                  title={layer.name}
                  control="radio"
                  isChecked={layer === activeLayer}
                  onPress={() => activation.run(layer.id, () => setIsOpen(false))}
                />
              ))}
            </ListCard>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    maxWidth: '100%',
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  name: { flexShrink: 1 },
  count: { marginLeft: 'auto', flexShrink: 0 },
});
