import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttributeFields } from '@/components/forms/AttributeFields';
import { Button } from '@/components/shared/Button';
import { FullScreenLayer } from '@/components/shared/FullScreenLayer';
import { isMediaField } from '@/domain/forms/fields';
import { getInitialValue } from '@/domain/forms/initialValues';
import { toInputValue } from '@/domain/forms/inputValues';
import type { FieldDefinition } from '@/domain/forms/types';
import { useAttributeForm } from '@/hooks/forms/useAttributeForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotifications } from '@/hooks/useNotifications';

interface TemplatePreviewProps {
  name: string;
  fields: FieldDefinition[];
  onClose: () => void;
}

export function TemplatePreview({ name, fields, onClose }: TemplatePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { showToast } = useNotifications();
  const inputs = fields.map((field) =>
    toInputValue(getInitialValue(field, {}, new Date()), language),
  );
  // The preview cannot add media, so it does not ask for any.
  const checkedFields = fields.map((field) =>
    isMediaField(field) ? { ...field, required: false } : field,
  );
  const form = useAttributeForm(
    { fields: checkedFields, inputs, media: [] },
    { storedAttributes: {}, checksRequired: true },
  );

  return (
    <FullScreenLayer
      title={name || t('templates.newForm')}
      subtitle={t('templates.preview.hint')}
      background="light"
      onClose={onClose}
      footer={
        <Button
          label={t('templates.preview.check')}
          onPress={form.handleSubmit(() => showToast(t('templates.preview.valid')))}
        />
      }
    >
      <AttributeFields form={form} fields={fields} media={[]} mediaActions={null} />
    </FullScreenLayer>
  );
}
