import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import round from 'lodash/round';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Project } from '@/domain/projects/types';
import type { LengthUnit } from '@/domain/settings/types';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
import { convertFromMetres, convertToMetres } from '@/domain/units/conversions';
import { usePreference } from '@/hooks/settings/usePreferences';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/i18n/formatters';

interface ProjectFields<Numeric> {
  name: string;
  /** In the user's length unit. */
  threshold: Numeric;
  requiresRtkFixed: boolean;
  avgMinSamples: Numeric;
  avgMaxSeconds: Numeric;
}

type TypedFields = ProjectFields<string>;

export type ParsedProjectFields = ProjectFields<number>;

export type ProjectFormControl = Control<TypedFields, unknown, ParsedProjectFields>;

const DEFAULT_MIN_SAMPLES = 5;
const DEFAULT_MAX_SECONDS = 30;

function createSchema(
  t: TFunction,
  { language, formatInputNumber }: Formatters,
): z.ZodType<ParsedProjectFields, TypedFields> {
  function createNumberSchema(
    kind: 'number' | 'integer',
    min: number,
    max: number,
  ): z.ZodType<number, string> {
    const rangeText = t(`geodesy.editor.${kind}Range`, {
      min: formatInputNumber(min),
      max: formatInputNumber(max),
    });
    const rangeSchema = z.number().min(min, rangeText).max(max, rangeText);
    return z
      .string()
      .transform((text, context) => {
        const parsed = parseTypedNumber(text, language);
        if (parsed.isValid) return parsed.value;
        context.addIssue({ code: 'custom', message: t(`common.number.${parsed.problem}`) });
        return z.NEVER;
      })
      .pipe(kind === 'integer' ? rangeSchema.int(rangeText) : rangeSchema);
  }

  return z.object({
    name: z.string().trim().min(1, t('common.nameRequired')),
    threshold: createNumberSchema('number', 0.005, 1000),
    requiresRtkFixed: z.boolean(),
    avgMinSamples: createNumberSchema('integer', 1, 1000),
    avgMaxSeconds: createNumberSchema('integer', 1, 3600),
  });
}

/** Holds the typed fields of the project editor. `project` is `null` for a new project. */
export function useProjectForm(
  project: Project | null,
): UseFormReturn<TypedFields, unknown, ParsedProjectFields> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const defaultThresholdM = usePreference('defaultPrecisionThresholdM');
  const thresholdM = project?.precisionThresholdM ?? defaultThresholdM;
  return useForm({
    resolver: zodResolver(createSchema(t, formatters)),
    defaultValues: {
      name: project?.name ?? '',
      threshold: formatters.formatInputNumber(
        convertFromMetres(thresholdM, formatters.lengthUnit),
        3,
      ),
      requiresRtkFixed: project?.requiresRtkFixed ?? false,
      avgMinSamples: String(project?.avgMinSamples ?? DEFAULT_MIN_SAMPLES),
      avgMaxSeconds: String(project?.avgMaxSeconds ?? DEFAULT_MAX_SECONDS),
    },
  });
}

/** Rounds to the millimetre, so that a preset shown in feet converts back to its exact value. */
export function convertThresholdToMetres(threshold: number, lengthUnit: LengthUnit): number {
  return round(convertToMetres(threshold, lengthUnit), 3);
}
