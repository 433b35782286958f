import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import {
  type DeliverableFile,
  useSaveFileToDirectory,
  useShareFile,
} from '@/hooks/export/useFileDelivery';

interface DeliveryButtonsProps {
  file: DeliverableFile;
}

export function DeliveryButtons({ file }: DeliveryButtonsProps): ReactElement {
  const { t } = useTranslation();
  const sharing = useShareFile();
  const saving = useSaveFileToDirectory();
  return (
    <Row>
      <Button
        variant="outline"
        isWide
        icon="folder-download-outline"
        label={t('export.result.save')}
        isBusy={saving.isPending}
        onPress={() => saving.run(file)}
      />
      <Button
        isWide
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => sharing.run(file)}
      />
    </Row>
  );
}
