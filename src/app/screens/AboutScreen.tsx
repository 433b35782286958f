import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Logo } from '@/components/shared/Logo';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { useServices } from '@/hooks/useServices';

const CREDIT_NAMES = ['osm', 'ignMaps', 'ignGrids', 'egm96', 'epsg', 'wmm', 'software'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform.system;
  return (
    <Screen title={t('settings.about.title')} background="brand">
      <ScrollBody>
        <View style={styles.identity}>
          <Logo size={88} />
          <AppText variant="display">Jalon</AppText>
          <AppText isMuted>{t('settings.about.version', { version: appVersion })}</AppText>
        </View>
        <Notice intent="info" icon="shield-lock-outline" message={t('settings.about.privacy')} />
        <Section title={t('settings.about.credits')}>
          <ListCard>
            {CREDIT_NAMES.map((creditName) => (
              <ListRow
                key={creditName}
                title={t(`settings.credits.${creditName}.title`)}
                subtitle={t(`settings.credits.${creditName}.text`)}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
});
