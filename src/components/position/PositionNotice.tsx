import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { usePositionProblem, usePositionState } from '@/hooks/position/usePosition';

import { PositionProblemActions } from './PositionProblemActions';

/** Says why recording is unavailable, and offers the next step. It is empty without a problem. */
export function PositionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const problem = usePositionProblem();
  const source = usePositionState((state) => state.source);
  if (problem === null) {
    return null;
  }
  return (
    <Notice
      intent={problem === 'receiverLost' ? 'danger' : 'warning'}
      title={t(`position.problems.${problem}.title`)}
      message={t(`position.problems.${problem}.message`, { name: source.name })}
    >
      <PositionProblemActions problem={problem} sourceId={source.id} />
    </Notice>
  );
}
