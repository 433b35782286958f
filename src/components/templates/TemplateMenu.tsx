import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import type { FormTemplate } from '@/domain/forms/types';
import {
  useDeleteTemplate,
  useDuplicateTemplate,
  useShareTemplate,
} from '@/hooks/templates/useTemplates';
import { useNotifications } from '@/hooks/useNotifications';

interface TemplateMenuProps {
  template: FormTemplate;
  layerCount: number;
  onClose: () => void;
}

export function TemplateMenu({ template, layerCount, onClose }: TemplateMenuProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  const duplicating = useDuplicateTemplate();
  const sharing = useShareTemplate();
  const deleting = useDeleteTemplate();

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('templates.deleteTitle', { name: template.name }),
      message: layerCount > 0 ? t('templates.deleteMessage', { count: layerCount }) : undefined,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleting.run(template.id, onClose);
    }
  }

  return (
    <Sheet title={template.name} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="content-copy"
          title={t('common.duplicate')}
          onPress={() => duplicating.run(template, onClose)}
        />
        <ListRow
          icon="export-variant"
          title={t('templates.shareFile')}
          onPress={() => sharing.run(template, onClose)}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('common.delete')}
          isDestructive
          onPress={handleDelete}
        />
      </ListCard>
    </Sheet>
  );
}
