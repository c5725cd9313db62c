import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { StatusBarScrim } from './StatusBarScrim';

const HERO_HEIGHT_FRACTION = 0.36;

/** Returns the height of a HeroScreen's image. A hero with a caption under it is taller. */
export function useHeroImageHeight() {
  return Math.round(useSafeAreaFrame().height * HERO_HEIGHT_FRACTION);
}

/**
 * A scrolling screen headed by an image, with a fixed `footer`. The body's rounded corners
 * overlap the bottom of `hero` by `radii.card`. A title bar, ending in `headerAction`, replaces
 * the image once it is scrolled away.
 */
export function HeroScreen({ title, titleLang, hero, headerAction, footer, children }) {
  const insets = useSafeAreaInsets();
  const imageHeight = useHeroImageHeight();
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  function handleScroll({ nativeEvent }) {
    const headerHeight = insets.top + sizes.touchTarget + 2 * spacing.md;
    setIsHeroVisible(nativeEvent.contentOffset.y < imageHeight - radii.card - headerHeight);
  }

  return (
    <Screen statusBarStyle={isHeroVisible ? 'light' : 'dark'}>
      {isHeroVisible ? (
        <BackButton
          variant="floating"
          style={[styles.backButton, { top: insets.top + spacing.md }]}
        />
      ) : (
        <View style={styles.header}>
          <ScreenHeader>
            <AppText variant="bodyStrong" lang={titleLang} numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {headerAction}
          </ScreenHeader>
        </View>
      )}
      <ScrollView bounces={false} scrollEventThrottle={32} onScroll={handleScroll}>
        <View style={{ minHeight: imageHeight }}>{hero}</View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
      {isHeroVisible && <StatusBarScrim color={colors.text} />}
      {footer}
    </Screen>
  );
}

HeroScreen.propTypes = {
  title: PropTypes.string.isRequired,
  titleLang: PropTypes.string,
  hero: PropTypes.node.isRequired,
  headerAction: PropTypes.node,
  footer: PropTypes.node,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  backButton: { position: 'absolute', zIndex: 1, left: spacing.screen },
  header: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  title: { flex: 1 },
  body: {
    gap: spacing.xl,
    marginTop: -radii.card,
    padding: spacing.screen,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
