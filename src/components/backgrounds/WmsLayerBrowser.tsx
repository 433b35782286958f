import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { PickerSheet } from '@/components/shared/PickerSheet';
import { Row } from '@/components/shared/Row';
import type { WmsCapabilities } from '@/domain/backgrounds/types';
import { getOfferValues, type WmsFormValues } from '@/domain/backgrounds/wmsForm';
import { useFetchCapabilities } from '@/hooks/backgrounds/useWmsEditor';
import { describeError } from '@/i18n/describeError';

interface WmsLayerBrowserProps {
  form: UseFormReturn<WmsFormValues>;
}

/** Lists the layers of the service, and fills the form with the one that the user picks. */
export function WmsLayerBrowser({ form }: WmsLayerBrowserProps): ReactElement {
  const { t } = useTranslation();
  const fetching = useFetchCapabilities();
  const [capabilities, setCapabilities] = useState<WmsCapabilities | null>(null);

  async function handleBrowse(): Promise<void> {
    if (await form.trigger('url')) {
      fetching.run(form.getValues(), setCapabilities);
    }
  }

  function handleSelect(layerName: string): void {
    const offer = capabilities?.layers.find((layer) => layer.name === layerName);
    if (capabilities && offer) {
      form.reset(
        { ...form.getValues(), ...getOfferValues(capabilities, offer) },
        { keepDefaultValues: true },
      );
    }
    setCapabilities(null);
  }

  return (
    <>
      <Row>
        <Button
          variant="outline"
          isWide
          icon="format-list-bulleted"
          label={t('backgrounds.wms.browse')}
          isBusy={fetching.isPending}
          onPress={() => void handleBrowse()}
        />
        {fetching.isPending && (
          <Button variant="text" label={t('common.cancel')} onPress={fetching.cancel} />
        )}
      </Row>
      {fetching.error && (
        <Notice
          intent="danger"
          title={describeError(t, fetching.error)}
          message={t('backgrounds.wms.browseFailed')}
        />
      )}
      {capabilities && (
        <PickerSheet
          title={capabilities.title || t('backgrounds.wms.layer')}
          choices={capabilities.layers.map(({ name, title }) => ({
            value: name,
            label: title,
            description: name,
          }))}
          selectedValues={[form.getValues('layerName')]}
          onSelect={handleSelect}
          onClose={() => setCapabilities(null)}
        />
      )}
    </>
  );
}
