import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import type { ReportOptions } from '@/services/report/types';

interface ReportContentSectionProps {
  options: ReportOptions;
  stakedCount: number;
  photoCount: number;
  onChange: (options: ReportOptions) => void;
}

export function ReportContentSection({
  options,
  stakedCount,
  photoCount,
  onChange,
}: ReportContentSectionProps): ReactElement {
  const { t } = useTranslation();

  function renderOption(name: keyof ReportOptions, title: string, subtitle: string): ReactElement {
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        control="switch"
        isChecked={options[name]}
        onPress={() => onChange({ ...options, [name]: !options[name] })}
      />
    );
  }

  return (
    <Section title={t('report.options.title')} hint={t('report.options.hint')}>
      <ListCard>
        {renderOption('includesVertices', t('report.coordinates'), t('report.options.vertices'))}
        {stakedCount > 0 &&
          renderOption(
            'includesStakeOut',
            t('report.stakeOut.title'),
            t('report.options.stakedCount', { count: stakedCount }),
          )}
        {photoCount > 0 &&
          renderOption(
            'includesPhotos',
            t('report.photos'),
            t('report.options.photoCount', { count: photoCount }),
          )}
      </ListCard>
    </Section>
  );
}
