import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/shared/NumberField';
import { TextField } from '@/components/shared/TextField';
import type { FieldSettingsForm } from '@/hooks/templates/useFieldSettingsForm';
import { spacing } from '@/theme/metrics';

interface NumberSettingsProps {
  form: FieldSettingsForm;
}

export function NumberSettings({
  form: { settings, getError, updateSettings },
}: NumberSettingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {(['minText', 'maxText'] as const).map((name) => (
        <NumberField
          key={name}
          label={t(`templates.field.${name}`)}
          allowsNegative
          value={settings[name]}
          error={getError(name)}
          onChangeText={(text) => updateSettings({ [name]: text })}
          style={styles.field}
        />
      ))}
      <TextField
        label={t('templates.field.unit')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={12}
        value={settings.unit}
        onChangeText={(unit) => updateSettings({ unit })}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
