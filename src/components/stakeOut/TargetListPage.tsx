import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { NoResults } from '@/components/shared/NoResults';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/SearchField';
import type { Project } from '@/domain/projects/types';
import { findNearestTarget } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { matchesSearchText } from '@/domain/text/searchText';
import { useStartGuidance } from '@/hooks/stakeOut/useStakeGoal';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/metrics';

import { AddTargetButtons } from './AddTargetButtons';
import { ExportResidualsButton } from './ExportResidualsButton';
import { ProgressCard } from './ProgressCard';
import { TargetListActions } from './TargetListActions';
import { TargetRow } from './TargetRow';
import { TargetSheet } from './TargetSheet';

interface TargetListPageProps {
  project: Project;
  targets: StakeTarget[];
}

const MAX_TARGET_COUNT_WITHOUT_SEARCH = 9;

export function TargetListPage({ project, targets }: TargetListPageProps): ReactElement {
  const { t } = useTranslation();
  const { positioning } = useServices();
  const startGuidance = useStartGuidance(project.id);
  const isShortLayout = useIsShortLayout();
  const [openTarget, setOpenTarget] = useState<StakeTarget | null>(null);
  const [searchText, setSearchText] = useState('');
  const remainingTargets = targets.filter((target) => !target.staked);
  const isSearching = searchText !== '';
  const hasTargets = targets.length > 0;

  function handleStart(): void {
    const position = positioning.getFreshPosition();
    const nearest =
      position && findNearestTarget(remainingTargets, position.coordinate, project.crsCode);
    const target = nearest ?? remainingTargets[0];
    if (target) {
      startGuidance({ type: 'target', targetId: target.id });
    }
  }

  const mainAction =
    remainingTargets.length > 0 ? (
      <Button
        variant="accent"
        icon="navigation-variant"
        label={t('stakeOut.list.start')}
        onPress={handleStart}
      />
    ) : (
      <ExportResidualsButton projectId={project.id} />
    );

  return (
    <Screen
      title={t('stakeOut.list.title')}
      headerActions={hasTargets && <TargetListActions projectId={project.id} />}
      footer={hasTargets && mainAction}
    >
      <FlashList
        data={targets.filter(({ name }) => matchesSearchText(name, searchText))}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={hasTargets ? NoResults : null}
        keyExtractor={(target) => target.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {(isSearching || targets.length > MAX_TARGET_COUNT_WITHOUT_SEARCH) && (
              <SearchField
                label={t('stakeOut.list.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
            {!hasTargets && !isShortLayout && (
              <EmptyState
                icon="flag-outline"
                title={t('stakeOut.list.empty.title')}
                message={t('stakeOut.list.empty.message')}
              />
            )}
            {hasTargets && !isSearching && <ProgressCard project={project} targets={targets} />}
            {!isSearching && <AddTargetButtons project={project} hasDescriptions={!hasTargets} />}
          </View>
        }
        renderItem={({ item }) => (
          <TargetRow
            project={project}
            target={item}
            onPress={() => startGuidance({ type: 'target', targetId: item.id })}
            onDetailsPress={() => setOpenTarget(item)}
          />
        )}
      />
      {openTarget && (
        <TargetSheet project={project} target={openTarget} onClose={() => setOpenTarget(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
