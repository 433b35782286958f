import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Attributes } from '@/domain/features/types';
import { evaluateForm, type FormContent, type FormRules } from '@/domain/forms/evaluateForm';
import type { InputValue } from '@/domain/forms/types';
import { useFormatters } from '@/hooks/useFormatters';
import { describeFieldProblem } from '@/i18n/describeField';

interface AttributeFormValues {
  inputs: InputValue[];
}

/** Submitting it gives the attributes to store. */
export type AttributeForm = UseFormReturn<AttributeFormValues, unknown, { attributes: Attributes }>;

export function useAttributeForm(
  content: FormContent,
  rules: Omit<FormRules, 'language'>,
): AttributeForm {
  const { t } = useTranslation();
  const formatters = useFormatters();

  const schema = z.custom<AttributeFormValues>().transform(({ inputs }, context) => {
    const { attributes, problems } = evaluateForm(
      { ...content, inputs },
      { ...rules, language: formatters.language },
    );
    for (const { fieldIndex, field, problem } of problems) {
      const message = describeFieldProblem(t, formatters, field, problem);
      context.addIssue({ code: 'custom', path: ['inputs', fieldIndex], message });
    }
    return { attributes };
  });

  return useForm({ defaultValues: { inputs: content.inputs }, resolver: zodResolver(schema) });
}
