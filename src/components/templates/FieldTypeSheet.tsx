import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { FIELD_TYPES, type FieldType } from '@/domain/forms/types';

import { FIELD_TYPE_ICONS } from './fieldTypeIcons';

interface FieldTypeSheetProps {
  onSelect: (type: FieldType) => void;
  onClose: () => void;
}

export function FieldTypeSheet({ onSelect, onClose }: FieldTypeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('templates.field.type')} onClose={onClose}>
      <ListCard>
        {FIELD_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={FIELD_TYPE_ICONS[type]}
            title={t(`templates.types.${type}`)}
            onPress={() => onSelect(type)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
