import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/platform/media';
import { colors } from '@/theme/colors';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  // The Android dialog opens again, on its initial date, whenever one of its handlers changes.
  const [dialogProps] = useState(() => ({
    value: props.date,
    neutralButton: { label: props.clearLabel },
    onValueChange: (_event: unknown, date: Date) => props.onChange(date),
    onNeutralButtonPress: props.onClear,
    onDismiss: props.onDismiss,
  }));

  return Platform.OS === 'android' ? (
    <DateTimePicker mode="date" {...dialogProps} />
  ) : (
    <DateTimePicker
      mode="date"
      display="inline"
      value={props.date}
      locale={props.language === 'fr' ? 'fr-FR' : 'en-GB'}
      themeVariant="light"
      accentColor={colors.action}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
