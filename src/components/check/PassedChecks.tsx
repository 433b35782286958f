import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Section } from '@/components/shared/Section';
import type { FindingKind } from '@/domain/check/types';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface PassedChecksProps {
  kinds: FindingKind[];
}

export function PassedChecks({ kinds }: PassedChecksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('check.passed')} hint={t('check.scopeHint')}>
      <Card>
        {kinds.map((kind) => (
          <View key={kind} style={styles.check}>
            <Icon name="check-circle-outline" color={colors.success} />
            <AppText style={styles.label}>{t(`check.kind.${kind}.passed`)}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  check: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
