import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassSettingsSection } from '@/components/accuracyClass/ClassSettingsSection';
import { Card } from '@/components/shared/Card';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { canHoldFeatures } from '@/domain/layers/canHoldFeatures';
import { useLayerSummary } from '@/hooks/layers/useLayerSummary';

import { DeleteLayerButton } from './DeleteLayerButton';
import { LayerActions } from './LayerActions';
import { LayerAttributesSection } from './LayerAttributesSection';
import { OpacityField } from './OpacityField';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { SymbolFields } from './SymbolFields';
import type { LayerProps } from './types';

/** Each change is saved at once. */
export function LayerDetails({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const summary = useLayerSummary(layer);
  const hasFeatures = canHoldFeatures(layer);

  return (
    <Screen title={layer.name} subtitle={summary}>
      <ScrollBody>
        <LayerActions layer={layer} />
        {hasFeatures && !layer.editable && <ReadOnlyNotice layer={layer} />}
        {hasFeatures && <LayerAttributesSection layer={layer} />}
        <Section title={t('layers.style.title')}>
          <Card>
            {hasFeatures && <SymbolFields layer={layer} />}
            <OpacityField layer={layer} />
          </Card>
        </Section>
        {layer.editable && <ClassSettingsSection layer={layer} />}
        <DeleteLayerButton layer={layer} />
      </ScrollBody>
    </Screen>
  );
}
