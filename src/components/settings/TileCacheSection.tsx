import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { Section } from '@/components/shared/Section';
import { useClearTileCache, useSetTileCacheLimit } from '@/hooks/backgrounds/useTileCache';
import { usePreference } from '@/hooks/settings/usePreferences';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotifications } from '@/hooks/useNotifications';

const LIMITS_BYTES = [50e6, 200e6, 1e9];

export function TileCacheSection(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { requestConfirmation, showToast } = useNotifications();
  const selectedLimitBytes = usePreference('tileCacheLimitBytes');
  const limitChange = useSetTileCacheLimit();
  const clearing = useClearTileCache();

  async function handleClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backgrounds.cache.clearTitle'),
      message: t('backgrounds.cache.clearMessage'),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      clearing.run(undefined, () => showToast(t('backgrounds.cache.cleared')));
    }
  }

  return (
    <Section title={t('backgrounds.cache.title')}>
      <Card>
        <FieldFrame label={t('backgrounds.cache.limit')} hint={t('backgrounds.cache.hint')}>
          <ChoiceChips<number>
            choices={LIMITS_BYTES.map((limitBytes) => ({
              value: limitBytes,
              label: formatBytes(limitBytes),
            }))}
            selectedValue={selectedLimitBytes}
            onSelect={limitChange.run}
          />
        </FieldFrame>
        <Button
          variant="outline"
          icon="broom"
          label={t('backgrounds.cache.clear')}
          isBusy={clearing.isPending}
          onPress={() => void handleClear()}
        />
      </Card>
    </Section>
  );
}
