import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getAdjacentStation } from '../../domain/stations';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { tourStationPropTypes } from '../common/propTypes';

/** Previous and Next. They change the route's params, so the stack and playback are unaffected. */
export function AdjacentStationButtons({ tour, station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showStation({ id, title }) {
    navigation.setParams({ stationId: id });
    AccessibilityInfo.announceForAccessibility(title);
  }

  function getButtonProps(offset) {
    const adjacentStation = getAdjacentStation(tour, station, offset);
    return {
      variant: 'secondary',
      disabled: adjacentStation === null,
      accessibilityHint: adjacentStation?.title,
      onPress: () => showStation(adjacentStation),
    };
  }

  return (
    <View style={styles.row}>
      <Button
        icon="chevron-back"
        label={t('station.previous')}
        style={styles.button}
        {...getButtonProps(-1)}
      />
      <Button
        icon="chevron-forward"
        label={t('station.next')}
        style={[styles.button, styles.nextButton]}
        {...getButtonProps(1)}
      />
    </View>
  );
}

AdjacentStationButtons.propTypes = tourStationPropTypes;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Equal widths, unless a label needs more than its half.
  button: { flexGrow: 1, minWidth: '48.5%', gap: spacing.xs, paddingHorizontal: spacing.sm },
  nextButton: { flexDirection: 'row-reverse' },
});
