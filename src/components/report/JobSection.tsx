import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import type { JobDetails } from '@/domain/projects/types';

interface JobSectionProps {
  jobDetails: JobDetails;
  onChange: (jobDetails: JobDetails) => void;
}

const FIELD_NAMES = ['client', 'reference', 'operator'] as const;

export function JobSection({ jobDetails, onChange }: JobSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('report.job.title')}>
      {FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(`report.job.${name}`)}
          value={jobDetails[name]}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={(text) => onChange({ ...jobDetails, [name]: text })}
        />
      ))}
    </Section>
  );
}
