import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useConvertToEditable } from '@/hooks/import/useConvertToEditable';

import type { LayerProps } from './types';

export function ReadOnlyNotice({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const { requestConversion, isPending } = useConvertToEditable();
  return (
    <Notice
      intent="info"
      icon="lock-outline"
      title={t('layers.readOnly')}
      message={t('layers.readOnlyHint')}
    >
      <Button
        variant="outline"
        label={t('import.convert.action')}
        isBusy={isPending}
        onPress={() => void requestConversion(layer)}
      />
    </Notice>
  );
}
