import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectCards } from '@/components/projects/ProjectCards';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { Logo } from '@/components/shared/Logo';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/SearchField';
import { useOpenArchive } from '@/hooks/projects/useProjectArchive';
import { useProjectSummariesQuery } from '@/hooks/projects/useProjectQueries';
import { useNotifications } from '@/hooks/useNotifications';
import { spacing } from '@/theme/metrics';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Counting features under the map would slow down every save.
  const projectsQuery = useProjectSummariesQuery({ isEnabled: useIsFocused() });
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasProjects = (projectsQuery.data?.length ?? 0) > 0;
  const isSearching = hasProjects && searchText !== null;

  const { showToast } = useNotifications();
  const opening = useOpenArchive();

  function handleOpenArchive(): void {
    opening.run(undefined, (projectId) => projectId && showToast(t('archive.opened')));
  }

  const handleCreate = (): void => navigation.navigate('ProjectEditor', {});

  return (
    <Screen
      title={t('common.tabs.projects')}
      background="brand"
      exitButton="none"
      emblem={<Logo size={40} />}
      headerActions={
        hasProjects && (
          <>
            <IconButton
              icon={isSearching ? 'close' : 'magnify'}
              label={isSearching ? t('projects.closeSearch') : t('common.search')}
              onPress={() => setSearchText(isSearching ? null : '')}
            />
            <IconButton
              icon="tray-arrow-down"
              label={t('archive.open')}
              onPress={handleOpenArchive}
            />
          </>
        )
      }
      floatingAction={
        hasProjects && (
          <Button
            variant="accent"
            icon="plus"
            label={t('projects.newProject')}
            onPress={handleCreate}
          />
        )
      }
    >
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            label={t('projects.search')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        </View>
      )}
      <QueryBoundary query={projectsQuery}>
        {(projects) =>
          hasProjects ? (
            <ProjectCards
              projects={projects}
              searchText={searchText ?? ''}
              onOpen={(projectId) => navigation.navigate('Map', { projectId })}
              onEdit={(projectId) => navigation.navigate('ProjectEditor', { projectId })}
            />
          ) : (
            <EmptyState
              illustration={<Logo size={136} />}
              title={t('projects.empty.title')}
              message={t('projects.empty.message')}
            >
              <Button
                variant="accent"
                icon="plus"
                label={t('common.create')}
                onPress={handleCreate}
              />
              <Button variant="outline" label={t('archive.open')} onPress={handleOpenArchive} />
            </EmptyState>
          )
        }
      </QueryBoundary>
      <ProgressDialog title={t('archive.opening')} task={opening} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
