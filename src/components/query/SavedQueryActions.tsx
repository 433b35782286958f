import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { NameDialog } from '@/components/shared/NameDialog';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import type { SavedQuery } from '@/domain/query/types';
import { useDeleteQuery, useSavedQueries, useSaveQuery } from '@/hooks/query/useFeatureQueries';
import type { QueryEditor } from '@/hooks/query/useQueryEditor';
import { useNotifications } from '@/hooks/useNotifications';
import type { QueryLayer } from '@/services/query/listQueryLayers';

interface SavedQueryActionsProps {
  editor: QueryEditor;
  layers: QueryLayer[];
}

/** The header button that lists the saved queries of the project, and saves the current one. */
export function SavedQueryActions({ editor, layers }: SavedQueryActionsProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useNotifications();
  const savedQueries = useSavedQueries(editor.layer.projectId);
  const saving = useSaveQuery();
  const deleting = useDeleteQuery();
  const [step, setStep] = useState<'closed' | 'list' | 'name'>('closed');
  const canSave = editor.query.conditions.length > 0;
  const handleClose = (): void => setStep('closed');

  async function handleSave(name: string): Promise<void> {
    const isNameTaken = savedQueries.some(
      (other) => other.name === name && other.layerId === editor.layer.id,
    );
    const question = {
      title: t('query.saved.replaceTitle', { name }),
      confirmLabel: t('query.saved.replace'),
    };
    if (isNameTaken && !(await requestConfirmation(question))) {
      return;
    }
    saving.run({ ...editor.query, name }, () => {
      editor.updateInputs({ name });
      showToast(t('forms.savedNamed', { title: name }));
      handleClose();
    });
  }

  async function handleDelete({ id, name }: SavedQuery): Promise<void> {
    const title = t('query.saved.deleteTitle', { name });
    if (
      await requestConfirmation({ title, confirmLabel: t('common.delete'), isDestructive: true })
    ) {
      deleting.run(id);
    }
  }

  function renderQuery(savedQuery: SavedQuery): ReactElement {
    const { id, name, layerId, conditions } = savedQuery;
    const layerName = layers.find((layer) => layer.id === layerId)?.name;
    return (
      <ListRow
        key={id}
        icon="filter-outline"
        title={name}
        subtitle={`${layerName} · ${t('query.conditionCount', { count: conditions.length })}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('query.saved.delete', { name })}
            onPress={() => handleDelete(savedQuery)}
          />
        }
        onPress={() => {
          editor.openQuery(savedQuery);
          handleClose();
        }}
      />
    );
  }

  return (
    <>
      <IconButton
        icon="bookmark-multiple-outline"
        label={t('query.saved.title')}
        onPress={() => setStep('list')}
      />
      {step === 'list' && (
        <Sheet
          title={t('query.saved.title')}
          subtitle={canSave ? undefined : t('query.saved.needsCondition')}
          onClose={handleClose}
          footer={
            <Button
              icon="bookmark-plus-outline"
              label={t('query.saved.save')}
              isDisabled={!canSave}
              onPress={() => setStep('name')}
            />
          }
        >
          {savedQueries.length === 0 ? (
            <Notice intent="neutral" message={t('query.saved.empty')} />
          ) : (
            <ListCard>{savedQueries.map(renderQuery)}</ListCard>
          )}
        </Sheet>
      )}
      {step === 'name' && (
        <NameDialog
          title={t('query.saved.save')}
          initialName={editor.inputs.name}
          isBusy={saving.isPending}
          onSubmit={handleSave}
          onCancel={handleClose}
        />
      )}
    </>
  );
}
