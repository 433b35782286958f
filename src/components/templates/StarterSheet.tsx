import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { OptionTile } from '@/components/shared/OptionTile';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { STARTER_TEMPLATE_IDS, type StarterTemplateId } from '@/domain/forms/starterTemplates';

interface StarterSheetProps {
  /** Receives no id for a blank form. */
  onSelect: (starterId?: StarterTemplateId) => void;
  onClose: () => void;
}

const STARTER_ICONS: Record<StarterTemplateId, IconName> = {
  water: 'water-outline',
  gas: 'gas-burner',
  cable: 'cable-data',
  furniture: 'post-lamp',
  trees: 'tree-outline',
  habitat: 'sprout-outline',
};

export function StarterSheet({ onSelect, onClose }: StarterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('templates.newForm')}
      subtitle={t('templates.starterHint')}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon="file-outline"
          label={t('templates.blankForm')}
          onPress={() => onSelect()}
        />
      }
    >
      <Row>
        {STARTER_TEMPLATE_IDS.map((starterId) => (
          <OptionTile
            key={starterId}
            icon={STARTER_ICONS[starterId]}
            title={t(`templates.starters.${starterId}`)}
            onPress={() => onSelect(starterId)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
