import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { mergeBounds } from '@/domain/geometry/coordinates';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportPreview } from '@/services/import/types';

interface UnitFieldProps {
  preview: ImportPreview;
  metresPerUnit: number;
  onChange: (metresPerUnit: number) => void;
}

/** Asks whether to apply a declared unit. The resulting width shows which answer is plausible. */
export function UnitField({
  preview,
  metresPerUnit,
  onChange,
}: UnitFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { declaredUnit, layers } = preview;
  if (!declaredUnit || layers.length === 0) return null;

  const { symbol } = declaredUnit;
  const bounds = layers.map((layer) => layer.bounds).reduce(mergeBounds);
  const width = formatLength((bounds[2] - bounds[0]) * metresPerUnit);
  return (
    <FieldFrame label={t('import.unit.label')} hint={t('import.unit.hint', { symbol, width })}>
      <ChoiceChips
        choices={[
          { value: 1, label: t('import.unit.keep') },
          { value: declaredUnit.metresPerUnit, label: t('import.unit.convert', { symbol }) },
        ]}
        selectedValue={metresPerUnit}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}
