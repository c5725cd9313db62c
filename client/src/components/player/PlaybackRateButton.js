import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PLAYBACK_RATES } from '../../domain/playback';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText, FontScaleLimit } from '../common/AppText';
import { OptionSheet } from '../common/OptionSheet';

/** Shows the playback rate, and opens a sheet to change it. */
export function PlaybackRateButton() {
  const { t, formatNumber } = useTranslation();
  const { playback } = useServices();
  const playbackRate = useSettingsStore((state) => state.playbackRate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatRate = (rate) => t('station.speedValue', { rate: formatNumber(rate) });
  return (
    <>
      <AppPressable
        aria-label={t('station.speedButton', { rate: formatNumber(playbackRate) })}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <FontScaleLimit>
          <AppText variant="captionStrong">{formatRate(playbackRate)}</AppText>
        </FontScaleLimit>
      </AppPressable>
      {isSheetOpen && (
        <OptionSheet
          title={t('station.speed')}
          options={PLAYBACK_RATES.map((rate) => ({ value: String(rate), label: formatRate(rate) }))}
          selectedValue={String(playbackRate)}
          onSelect={(value) => playback.setPlaybackRate(Number(value))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
});
