import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/shared/Divider';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useMap, useMapState } from '@/hooks/map/useMap';
import { usePositionState } from '@/hooks/position/usePosition';
import { useNotifications } from '@/hooks/useNotifications';
import { colors } from '@/theme/colors';
import { sizes } from '@/theme/metrics';

import { Rail } from './Rail';

/** Follow mode, and the north reset while the map is rotated. */
export function CameraRail(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useNotifications();
  const map = useMap();
  const isFollowing = useMapState((state) => state.isFollowing);
  const bearingDeg = useMapState((state) => Math.round(state.camera.bearingDeg) % 360);
  const hasPosition = usePositionState((state) => state.position !== null);

  function handleFollowPress(): void {
    map.store.setState({ isFollowing: !isFollowing });
    if (!isFollowing && !hasPosition) {
      showToast(t('map.waitingForPosition'), 'info');
    }
  }

  return (
    <Rail>
      {bearingDeg !== 0 && (
        <>
          <Touchable
            aria-label={t('map.resetNorth')}
            onPress={() => map.moveCamera({ bearingDeg: 0 })}
            style={styles.button}
          >
            <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
              <Icon name="navigation" color={colors.danger} />
            </View>
          </Touchable>
          <Divider />
        </>
      )}
      <Touchable
        role="switch"
        aria-label={t('map.followPosition')}
        aria-checked={isFollowing}
        onPress={handleFollowPress}
        style={styles.button}
      >
        <Icon
          name={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
          color={isFollowing ? colors.action : colors.text}
        />
      </Touchable>
    </Rail>
  );
}

const styles = StyleSheet.create({
  button: { width: 60, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
