import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';

interface DeliveryLinksProps {
  projectId: string;
  onNavigate?: () => void;
  /** Further rows. */
  children?: ReactNode;
}

/** Opens the project check and the survey report. */
export function DeliveryLinks({
  projectId,
  onNavigate,
  children,
}: DeliveryLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(screenName: 'ProjectCheck' | 'Report'): void {
    onNavigate?.();
    navigation.navigate(screenName, { projectId });
  }

  return (
    <ListCard>
      <ListRow
        icon="clipboard-check-outline"
        title={t('check.title')}
        control="chevron"
        onPress={() => openScreen('ProjectCheck')}
      />
      <ListRow
        icon="file-document-outline"
        title={t('report.link')}
        control="chevron"
        onPress={() => openScreen('Report')}
      />
      {children}
    </ListCard>
  );
}
