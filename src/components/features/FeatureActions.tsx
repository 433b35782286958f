import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GeometryActions } from '@/components/editing/GeometryActions';
import { ToolButton } from '@/components/shared/ToolButton';
import { ToolRow } from '@/components/shared/ToolRow';
import { StakeOutFeatureButton } from '@/components/stakeOut/StakeOutFeatureButton';
import { useConvertToEditable } from '@/hooks/import/useConvertToEditable';

import { DeleteFeatureButton } from './DeleteFeatureButton';
import type { FeaturePartProps } from './types';

/** One `ToolButton` for each action. An imported layer is read-only until it is converted. */
export function FeatureActions(partProps: FeaturePartProps): ReactElement {
  const { feature, layer } = partProps.details;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConversion, isPending } = useConvertToEditable();

  return (
    <ToolRow>
      {layer.editable ? (
        <ToolButton
          icon="pencil-outline"
          label={t('features.sheet.attributes')}
          accessibilityLabel={t('features.sheet.editAttributes')}
          onPress={() => navigation.navigate('FeatureForm', { featureId: feature.id })}
        />
      ) : (
        <ToolButton
          icon="lock-open-outline"
          label={t('import.convert.action')}
          isDisabled={isPending}
          onPress={() => requestConversion(layer)}
        />
      )}
      {layer.editable && <GeometryActions feature={feature} />}
      <StakeOutFeatureButton {...partProps} />
      {layer.editable && <DeleteFeatureButton {...partProps} />}
    </ToolRow>
  );
}
