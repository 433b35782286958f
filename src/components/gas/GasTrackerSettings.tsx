import isEqual from 'lodash/isEqual';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { type PickerChoice, PickerSheet } from '@/components/shared/PickerSheet';
import { Section } from '@/components/shared/Section';
import type { Device } from '@/domain/devices/types';
import type { GasField } from '@/domain/gas/types';
import { useUpdateDevice } from '@/hooks/devices/useDevices';
import { useGasTracker, useNumericFields } from '@/hooks/gas/useGasTracker';
import { useFormatters } from '@/hooks/useFormatters';

import { GasScaleSection } from './GasScaleSection';

interface GasTrackerSettingsProps {
  tracker: Device;
}

export function GasTrackerSettings({ tracker }: GasTrackerSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const deviceUpdate = useUpdateDevice(tracker.id);
  const { value = null } = useGasTracker(tracker.id);
  const numericFields = useNumericFields(tracker.id);
  // A snapshot, so that later sentences do not change the open list.
  const [choices, setChoices] = useState<PickerChoice<GasField>[] | null>(null);
  const { gasField, gasScale } = tracker.settings;

  function handleOpenPicker(): void {
    setChoices(
      numericFields.map(({ field, text }) => ({
        value: field,
        label: text,
        description: t('gas.field.number', { number: field.index + 1 }),
      })),
    );
  }

  function describeChosenField(): string {
    if (!gasField) {
      return t(numericFields.length > 0 ? 'gas.field.choose' : 'gas.field.waiting');
    }
    const number = gasField.index + 1;
    return value === null
      ? t('gas.field.number', { number })
      : t('gas.field.chosen', { number, value: formatInputNumber(value) });
  }

  return (
    <>
      <Section title={t('gas.field.title')} hint={t('gas.field.hint')}>
        <ListCard>
          <ListRow
            icon="numeric"
            title={t('gas.field.label')}
            subtitle={describeChosenField()}
            control="chevron"
            isDisabled={numericFields.length === 0}
            onPress={handleOpenPicker}
          />
        </ListCard>
      </Section>
      <GasScaleSection
        scale={gasScale}
        onChange={(scale) => deviceUpdate.run({ settings: { gasScale: scale } })}
      />
      {choices && (
        <PickerSheet
          title={t('gas.field.label')}
          choices={choices}
          selectedValues={choices
            .map((choice) => choice.value)
            .filter((field) => isEqual(field, gasField))}
          onSelect={(field) =>
            deviceUpdate.run({ settings: { gasField: field } }, () => setChoices(null))
          }
          onClose={() => setChoices(null)}
        />
      )}
    </>
  );
}
