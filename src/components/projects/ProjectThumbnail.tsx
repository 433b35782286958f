import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Icon } from '@/components/shared/Icon';
import { THUMBNAIL_SIZE } from '@/domain/geometry/thumbnail';
import type { ProjectSummary } from '@/domain/projects/types';
import { useProjectThumbnailQuery } from '@/hooks/projects/useProjectQueries';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

interface ProjectThumbnailProps {
  project: ProjectSummary;
}

const SIDE = 76;
const GRID_PATH_DATA = [20, 40, 60, 80]
  .map((offset) => `M${offset} 0v100M0 ${offset}h100`)
  .join('');

export function ProjectThumbnail({ project }: ProjectThumbnailProps): ReactElement {
  const shapes = useProjectThumbnailQuery(project).data;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
        <Path d={GRID_PATH_DATA} stroke={colors.border} />
        {shapes?.map(({ geometryType, color, pathData }) => (
          <G key={geometryType + color} strokeLinecap="round" strokeLinejoin="round">
            {geometryType === 'point' && (
              <Path d={pathData} stroke={colors.brand} strokeWidth={7.5} />
            )}
            <Path
              d={pathData}
              stroke={color}
              strokeWidth={geometryType === 'point' ? 5.5 : 2.5}
              fill={geometryType === 'polygon' ? color : 'none'}
              fillOpacity={0.25}
              fillRule="evenodd"
            />
          </G>
        ))}
      </Svg>
      {shapes?.length === 0 && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <Icon name="map-marker-plus-outline" size={30} color={colors.textMuted} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIDE,
    height: SIDE,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
