import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DefaultBackgroundSection } from '@/components/settings/DefaultBackgroundSection';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { RecordingSection } from '@/components/settings/RecordingSection';
import { TileCacheSection } from '@/components/settings/TileCacheSection';
import { UnitsSection } from '@/components/settings/UnitsSection';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.tabs.settings')} background="brand" exitButton="none">
      <ScrollBody>
        <RecordingSection />
        <UnitsSection />
        <LanguageSection />
        <DefaultBackgroundSection />
        <TileCacheSection />
        <ListCard>
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            subtitle={t('settings.about.hint')}
            control="chevron"
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
