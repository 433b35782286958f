import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { LengthDialog } from '@/components/shared/LengthDialog';
import { Touchable } from '@/components/shared/Touchable';
import type { Project } from '@/domain/projects/types';
import { useStakeFormatters } from '@/hooks/stakeOut/useStakeFormatters';
import { useSetTolerance } from '@/hooks/stakeOut/useStakeTargets';
import { sizes, spacing } from '@/theme/metrics';

const MAX_TOLERANCE_M = 100;

interface ToleranceBadgeProps {
  project: Project;
  isWithinTolerance: boolean;
}

/** A press edits the tolerance. */
export function ToleranceBadge({ project, isWithinTolerance }: ToleranceBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useStakeFormatters(project);
  const [isEditing, setIsEditing] = useState(false);
  const saving = useSetTolerance(project.id);
  const tolerance = formatDistance(project.stakeToleranceM);

  return (
    <>
      <Touchable
        accessibilityHint={t('stakeOut.tolerance.edit')}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        {isWithinTolerance ? (
          <Badge
            intent="success"
            icon="check-circle"
            label={t('stakeOut.tolerance.within', { tolerance })}
          />
        ) : (
          <Badge icon="pencil-outline" label={t('stakeOut.tolerance.value', { tolerance })} />
        )}
      </Touchable>
      {isEditing && (
        <LengthDialog
          title={t('stakeOut.tolerance.edit')}
          message={t('stakeOut.tolerance.message')}
          label={t('stakeOut.tolerance.label')}
          lengthM={project.stakeToleranceM}
          maxLengthM={MAX_TOLERANCE_M}
          onSubmit={(toleranceM) => saving.run(toleranceM, () => setIsEditing(false))}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.target, justifyContent: 'center', marginTop: -spacing.sm },
});
