import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { QuantityDialog } from '@/components/shared/QuantityDialog';
import { useFormatters } from '@/hooks/useFormatters';

interface TrackSettingRowProps {
  icon: IconName;
  label: string;
  /** In `unit`, as are `maxValue` and the changed value. */
  value: number;
  unit: string;
  maxValue: number;
  /** `onSaved` closes the dialog. */
  onChange: (value: number, onSaved: () => void) => void;
}

export function TrackSettingRow({
  icon,
  label,
  value,
  unit,
  maxValue,
  onChange,
}: TrackSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const valueText = formatInputNumber(value);

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={`${valueText} ${unit}`}
        control="chevron"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <QuantityDialog
          title={t('tracks.title')}
          label={label}
          unit={unit}
          maxValue={maxValue}
          initialText={valueText}
          submitLabel={t('common.save')}
          onSubmit={(newValue) => onChange(newValue, () => setIsEditing(false))}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
