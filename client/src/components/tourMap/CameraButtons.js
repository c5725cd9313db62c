import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getOnSiteFix } from '../../domain/tourGuidance';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { shadows, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { tourPropType } from '../common/propTypes';

/** The whole-site button and, with a fix on the site, the button that recentres and follows. */
export function CameraButtons({ tour, camera }) {
  const { t } = useTranslation();
  const isOnSite = useTourStore((state) => getOnSiteFix(tour.bounds, state.latestFix) !== null);
  const isFollowing = useStore(camera.store, (state) => isOnSite && state.mode === 'follow');
  return (
    <View style={styles.column}>
      {isOnSite && (
        <IconButton
          icon={isFollowing ? 'navigate' : 'locate'}
          variant={isFollowing ? 'filled' : 'outlined'}
          label={t(isFollowing ? 'tourMap.camera.stopFollowing' : 'tourMap.camera.follow')}
          style={shadows.floating}
          onPress={isFollowing ? camera.releaseCamera : camera.followVisitor}
        />
      )}
      <IconButton
        icon="scan-outline"
        label={t('tourMap.camera.wholeSite')}
        style={shadows.floating}
        onPress={camera.showWholeSite}
      />
    </View>
  );
}

CameraButtons.propTypes = { tour: tourPropType.isRequired, camera: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
});
