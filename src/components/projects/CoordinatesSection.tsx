import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CrsPicker } from '@/components/crs/CrsPicker';
import { GeoidPicker } from '@/components/crs/GeoidPicker';
import { Notice } from '@/components/shared/Notice';
import { Section } from '@/components/shared/Section';
import { getCrs, isInAreaOfUse } from '@/domain/geodesy/crs';
import type { Project } from '@/domain/projects/types';
import type { ReferenceSystems } from '@/hooks/projects/useReferenceSystems';

interface CoordinatesSectionProps {
  project: Project | null;
  systems: ReferenceSystems;
}

export function CoordinatesSection({ project, systems }: CoordinatesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { crsCode, geoidId, position } = systems;
  const crsName = getCrs(crsCode).shortName;
  return (
    <Section title={t('geodesy.editor.coordinates')}>
      <CrsPicker
        label={t('crs.title')}
        purpose="project"
        crsCode={crsCode}
        suggestedCrsCodes={systems.suggestedCrsCodes}
        onChange={systems.chooseCrs}
      />
      {position && !isInAreaOfUse(crsCode, position) && (
        <Notice intent="warning" message={t('geodesy.editor.outsideCrs', { crsName })} />
      )}
      {project && project.crsCode !== crsCode && (
        <Notice intent="info" message={t('geodesy.editor.crsChanged', { crsName })} />
      )}
      <GeoidPicker geoidId={geoidId} position={position} onChange={systems.chooseGeoid} />
      {project && project.geoidId !== geoidId && (
        <Notice intent="info" message={t('geodesy.editor.geoidChanged')} />
      )}
    </Section>
  );
}
