import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { StarterSheet } from '@/components/templates/StarterSheet';
import { TemplateCard } from '@/components/templates/TemplateCard';
import type { StarterTemplateId } from '@/domain/forms/starterTemplates';
import { useOpenTemplateFile, useTemplateLibraryQuery } from '@/hooks/templates/useTemplates';
import { useNotifications } from '@/hooks/useNotifications';
import { spacing } from '@/theme/metrics';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useNotifications();
  const libraryQuery = useTemplateLibraryQuery();
  const opening = useOpenTemplateFile();
  const [isChoosingStarter, setIsChoosingStarter] = useState(false);
  const hasTemplates = (libraryQuery.data?.templates.length ?? 0) > 0;

  function handleOpenFile(): void {
    opening.run(
      undefined,
      (template) => template && showToast(t('templates.added', { name: template.name })),
    );
  }

  function handleCreate(starterId?: StarterTemplateId): void {
    setIsChoosingStarter(false);
    navigation.navigate('TemplateEditor', { starterId });
  }

  const createButton = (
    <Button
      variant="accent"
      icon="plus"
      label={t('templates.newForm')}
      onPress={() => setIsChoosingStarter(true)}
    />
  );

  return (
    <Screen
      title={t('common.tabs.forms')}
      background="brand"
      exitButton="none"
      headerActions={
        hasTemplates && (
          <IconButton
            icon="tray-arrow-down"
            label={t('templates.openFile')}
            onPress={handleOpenFile}
          />
        )
      }
      floatingAction={hasTemplates && createButton}
    >
      <QueryBoundary query={libraryQuery}>
        {({ templates, layers }) =>
          hasTemplates ? (
            <ScrollBody hasFloatingAction contentContainerStyle={styles.cards}>
              {templates.map((template) => (
                <TemplateCard
                  key={template.id}
                  template={template}
                  layerCount={layers.filter((layer) => layer.templateId === template.id).length}
                  onOpen={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
                />
              ))}
            </ScrollBody>
          ) : (
            <EmptyState
              icon="form-select"
              title={t('templates.empty.title')}
              message={t('templates.empty.message')}
            >
              {createButton}
              <Button variant="outline" label={t('templates.openFile')} onPress={handleOpenFile} />
            </EmptyState>
          )
        }
      </QueryBoundary>
      {isChoosingStarter && (
        <StarterSheet onSelect={handleCreate} onClose={() => setIsChoosingStarter(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md, paddingTop: spacing.xs } });
