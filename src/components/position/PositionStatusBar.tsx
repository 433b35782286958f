import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { SafeArea } from '@/components/shared/SafeArea';
import { Touchable } from '@/components/shared/Touchable';
import { getCrs, isInAreaOfUse } from '@/domain/geodesy/crs';
import type { ProjectSettings } from '@/domain/projects/types';
import { usePositionState } from '@/hooks/position/usePosition';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

import { CoordinateLine } from './CoordinateLine';
import { FixPills } from './FixPills';
import { PositionSheet } from './PositionSheet';
import { ProblemStatus } from './ProblemStatus';

interface PositionStatusBarProps {
  project: ProjectSettings;
}

/** Sits at the bottom of a screen, and pads itself by the safe area. It opens the GNSS details. */
export function PositionStatusBar({ project }: PositionStatusBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { position, problem, source } = usePositionState((state) => state);
  const freshPosition = problem === null ? position : null;
  const isRejected = freshPosition?.validation.isAccepted === false;
  const { crsCode } = project;

  // The sheet links to other screens, and the user comes back to the map itself.
  useEffect(() => navigation.addListener('blur', () => setIsSheetOpen(false)), [navigation]);

  return (
    <SafeArea
      testID="position-status-bar"
      edges={['left', 'right', 'bottom']}
      style={{ backgroundColor: isRejected ? colors.danger : colors.surface }}
    >
      <Touchable
        accessibilityHint={t(isRejected ? 'position.bar.rejectedHint' : 'position.bar.hint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.bar}
      >
        <View style={styles.line}>
          {freshPosition ? (
            <FixPills
              sample={freshPosition.sample}
              isMocked={source.isMocked}
              isRejected={isRejected}
            />
          ) : (
            <ProblemStatus problem={problem ?? 'noFix'} sourceName={source.name} />
          )}
        </View>
        <View style={styles.line}>
          {freshPosition ? (
            <CoordinateLine position={freshPosition} crsCode={crsCode} isRejected={isRejected} />
          ) : (
            <AppText
              variant="message"
              isMuted
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.statusBar}
            >
              {t(`position.problems.${problem ?? 'noFix'}.hint`)}
            </AppText>
          )}
        </View>
        {freshPosition && !isInAreaOfUse(crsCode, freshPosition.coordinate) && (
          <Badge
            intent="warning"
            icon="alert-outline"
            label={t('position.outsideArea.title', { crs: getCrs(crsCode).shortName })}
          />
        )}
      </Touchable>
      {isSheetOpen && <PositionSheet project={project} onClose={() => setIsSheetOpen(false)} />}
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  // The two lines wrap on a phone, and sit side by side in a wide layout.
  bar: {
    minHeight: sizes.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 6,
    columnGap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  line: { flexGrow: 1, flexBasis: 300, flexShrink: 1 },
});
