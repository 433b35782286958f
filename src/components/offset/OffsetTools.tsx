import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/shared/ToolButton';
import { ToolRow } from '@/components/shared/ToolRow';
import { OFFSET_METHODS } from '@/domain/offset/types';
import { useConnectedRangefinder, useOffset } from '@/hooks/offset/useOffset';
import { useServices } from '@/hooks/useServices';

import { InstrumentHeightDialog } from './InstrumentHeightDialog';

const METHOD_ICONS = { single: 'ray-start-arrow', double: 'angle-acute' } as const;

interface OffsetToolsProps {
  onAverage: () => void;
}

export function OffsetTools({ onAverage }: OffsetToolsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { offset } = useOffset();
  const rangefinder = useConnectedRangefinder();
  const [isEditingHeight, setIsEditingHeight] = useState(false);
  const hasShot = offset.observations.length > 0;

  return (
    <ToolRow>
      {OFFSET_METHODS.map((method) => (
        <ToolButton
          key={method}
          icon={METHOD_ICONS[method]}
          label={t(`offset.methods.${method}`)}
          isSelected={method === offset.method}
          onPress={() => services.offset.selectMethod(method)}
        />
      ))}
      <ToolButton
        icon="undo"
        label={t('common.undo')}
        accessibilityLabel={t('offset.removeShot')}
        isDisabled={!hasShot}
        onPress={services.offset.removeLastShot}
      />
      <ToolButton
        icon="sigma"
        label={t('recording.actions.average')}
        accessibilityLabel={t('offset.averageStation')}
        isDisabled={!hasShot}
        onPress={onAverage}
      />
      {rangefinder ? (
        <ToolButton
          icon="arrow-expand-vertical"
          label={t('offset.height')}
          accessibilityLabel={t('offset.fields.instrumentHeightM')}
          onPress={() => setIsEditingHeight(true)}
        />
      ) : (
        <ToolButton
          icon="bluetooth"
          label={t('common.tabs.devices')}
          onPress={() => navigation.navigate('Devices')}
        />
      )}
      {rangefinder && isEditingHeight && (
        <InstrumentHeightDialog
          rangefinder={rangefinder}
          onClose={() => setIsEditingHeight(false)}
        />
      )}
    </ToolRow>
  );
}
