import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { NoResults } from '@/components/shared/NoResults';
import type { ProjectSummary } from '@/domain/projects/types';
import { matchesSearchText } from '@/domain/text/searchText';
import { sizes, spacing } from '@/theme/metrics';

import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';

interface ProjectCardsProps {
  projects: ProjectSummary[];
  searchText: string;
  onOpen: (projectId: string) => void;
  onEdit: (projectId: string) => void;
}

export function ProjectCards({
  projects,
  searchText,
  onOpen,
  onEdit,
}: ProjectCardsProps): ReactElement {
  const [menuProject, setMenuProject] = useState<ProjectSummary | null>(null);
  const matchingProjects = projects.filter((project) =>
    matchesSearchText(project.name, searchText),
  );

  function handleEdit(projectId: string): void {
    setMenuProject(null);
    onEdit(projectId);
  }

  return (
    <>
      {matchingProjects.length === 0 ? (
        <NoResults />
      ) : (
        <FlatList
          data={matchingProjects}
          keyExtractor={(project) => project.id}
          renderItem={({ item }) => (
            <ProjectCard
              project={item}
              onOpen={() => onOpen(item.id)}
              onOpenMenu={() => setMenuProject(item)}
            />
          )}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
      {menuProject && (
        <ProjectMenu
          project={projects.find(({ id }) => id === menuProject.id) ?? menuProject}
          onEdit={() => handleEdit(menuProject.id)}
          onClose={() => setMenuProject(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: sizes.control + 2 * spacing.lg,
  },
});
