import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { PRECISION_PRESETS } from '@/domain/projects/precisionPresets';
import { useFormatters } from '@/hooks/useFormatters';

interface PrecisionPresetChipsProps {
  thresholdM: number | null;
  onSelect: (thresholdM: number) => void;
}

export function PrecisionPresetChips({
  thresholdM,
  onSelect,
}: PrecisionPresetChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const choices = PRECISION_PRESETS.map((preset) => ({
    value: preset.thresholdM,
    label: formatLength(preset.thresholdM, preset.thresholdM < 1 ? 2 : 0),
    detail: t(`settings.precisionPresets.${preset.name}`),
  }));
  return <ChoiceChips<number> choices={choices} selectedValue={thresholdM} onSelect={onSelect} />;
}
