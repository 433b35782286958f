import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/shared/Figure';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { Section } from '@/components/shared/Section';
import type { Project } from '@/domain/projects/types';
import { computeResidual, getTargetStatus } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { useStakeFormatters } from '@/hooks/stakeOut/useStakeFormatters';
import { useFormatters } from '@/hooks/useFormatters';

interface ResidualSummaryProps {
  project: Project;
  target: StakeTarget;
}

/** The differences are measured − design, as in the export. It is empty before staking. */
export function ResidualSummary({ project, target }: ResidualSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { describeLength, formatAccuracy } = useFormatters();
  const { formatDistance } = useStakeFormatters(project);
  const residual = computeResidual(target, project);
  if (!residual || target.residualM === null) {
    return null;
  }
  const isWithinTolerance = getTargetStatus(target, project.stakeToleranceM) === 'within';
  const { eastM, northM, height } = residual;

  return (
    <>
      <Notice
        intent={isWithinTolerance ? 'success' : 'danger'}
        title={t('stakeOut.result.residual', { residual: formatAccuracy(target.residualM) })}
        message={t(isWithinTolerance ? 'stakeOut.result.within' : 'stakeOut.result.outside', {
          tolerance: formatDistance(project.stakeToleranceM),
        })}
      />
      <Section title={t('stakeOut.result.differences')}>
        <Row>
          <Figure label={t('stakeOut.figures.north')} {...describeLength(-northM, 3)} />
          <Figure label={t('stakeOut.figures.east')} {...describeLength(-eastM, 3)} />
          <Figure
            label={t('stakeOut.figures.height')}
            {...describeLength(height.status === 'known' ? height.cutM : null, 3)}
          />
        </Row>
      </Section>
    </>
  );
}
