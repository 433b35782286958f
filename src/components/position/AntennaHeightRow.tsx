import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import { useFormatters } from '@/hooks/useFormatters';

import { AntennaHeightDialog } from './AntennaHeightDialog';

interface AntennaHeightRowProps {
  sourceId: string;
  antennaHeightM: number;
}

export function AntennaHeightRow({
  sourceId,
  antennaHeightM,
}: AntennaHeightRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="arrow-expand-vertical"
        title={t('position.antenna.label')}
        subtitle={formatLength(antennaHeightM, 3)}
        control="chevron"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <AntennaHeightDialog
          sourceId={sourceId}
          antennaHeightM={antennaHeightM}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
