import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PrecisionPresetChips } from '@/components/settings/PrecisionPresetChips';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
import { convertFromMetres } from '@/domain/units/conversions';
import { convertThresholdToMetres, type ProjectFormControl } from '@/hooks/projects/useProjectForm';
import { useFormatters } from '@/hooks/useFormatters';

import { ProjectNumberField } from './ProjectNumberField';

interface PrecisionSectionProps {
  control: ProjectFormControl;
}

export function PrecisionSection({ control }: PrecisionSectionProps): ReactElement {
  const { t } = useTranslation();
  const { language, lengthUnit, lengthSymbol, formatInputNumber } = useFormatters();
  const threshold = useController({ control, name: 'threshold' }).field;
  const requiresRtkFixed = useController({ control, name: 'requiresRtkFixed' }).field;
  const parsed = parseTypedNumber(threshold.value, language);
  return (
    <Section title={t('geodesy.editor.precision')}>
      <PrecisionPresetChips
        thresholdM={parsed.isValid ? convertThresholdToMetres(parsed.value, lengthUnit) : null}
        onSelect={(thresholdM) =>
          threshold.onChange(formatInputNumber(convertFromMetres(thresholdM, lengthUnit), 3))
        }
      />
      <ProjectNumberField
        control={control}
        name="threshold"
        label={t('geodesy.editor.threshold')}
        hint={t('geodesy.editor.thresholdHint')}
        unit={lengthSymbol}
      />
      <ListCard>
        <ListRow
          title={t('geodesy.editor.requireRtk')}
          subtitle={t('geodesy.editor.requireRtkHint')}
          control="switch"
          isChecked={requiresRtkFixed.value}
          onPress={() => requiresRtkFixed.onChange(!requiresRtkFixed.value)}
        />
      </ListCard>
    </Section>
  );
}
