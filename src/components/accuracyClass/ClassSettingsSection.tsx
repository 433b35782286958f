import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LayerProps } from '@/components/layers/types';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { CLASS_A_LIMITS_M, DEFAULT_CLASS_SETTINGS } from '@/domain/accuracyClass/classify';
import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import { useEditLayer } from '@/hooks/layers/useLayerMutations';
import { spacing } from '@/theme/metrics';

import { ClassLegend } from './ClassLegend';
import { ClassLengthRow } from './ClassLengthRow';

const NETWORK_TYPES = ['rigid', 'flexible'] as const;
const LENGTH_NAMES = ['detectionUncertaintyM', 'classALimitM', 'classBLimitM'] as const;

export function ClassSettingsSection({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const edit = useEditLayer(layer.id);
  const settings = layer.accuracyClassSettings;

  function handleSave(newSettings: AccuracyClassSettings | null, onSaved?: () => void): void {
    edit.run({ accuracyClassSettings: newSettings }, onSaved);
  }

  return (
    <Section
      title={t('accuracyClass.title')}
      hint={settings ? t('accuracyClass.disclaimer') : undefined}
    >
      <ListCard>
        <ListRow
          title={t('accuracyClass.settings.enable')}
          subtitle={t('accuracyClass.settings.enableHint')}
          control="switch"
          isChecked={settings !== null}
          onPress={() => handleSave(settings ? null : DEFAULT_CLASS_SETTINGS)}
        />
        {settings && (
          <FieldFrame label={t('accuracyClass.settings.networkType')} style={styles.field}>
            <ChoiceChips<number>
              choices={NETWORK_TYPES.map((networkType) => ({
                value: CLASS_A_LIMITS_M[networkType],
                label: t(`accuracyClass.settings.${networkType}`),
              }))}
              selectedValue={settings.classALimitM}
              onSelect={(classALimitM) =>
                handleSave({
                  ...settings,
                  classALimitM,
                  classBLimitM: DEFAULT_CLASS_SETTINGS.classBLimitM,
                })
              }
            />
          </FieldFrame>
        )}
        {settings &&
          LENGTH_NAMES.map((name) => (
            <ClassLengthRow key={name} name={name} settings={settings} onSave={handleSave} />
          ))}
        {settings && layer.geometryType === 'line' && (
          <ListRow
            title={t('accuracyClass.settings.colorsLines')}
            control="switch"
            isChecked={settings.colorsLines}
            onPress={() => handleSave({ ...settings, colorsLines: !settings.colorsLines })}
          />
        )}
        {settings?.colorsLines && <ClassLegend />}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { padding: spacing.lg },
});
