import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';

/** The outline of one site card and two half-width cards, shown until the first catalogue. */
export function SiteListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('sites.loading')} style={styles.list}>
      <View style={styles.card}>
        <View style={styles.cover} />
        <View style={styles.cardBody}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
          <View style={styles.line} />
        </View>
      </View>
      <View style={[styles.line, styles.titleLine]} />
      <View style={styles.row}>
        <View style={styles.smallCover} />
        <View style={styles.smallCover} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  cover: { width: '100%', aspectRatio: 3 / 2, backgroundColor: colors.border },
  cardBody: { gap: spacing.md, padding: spacing.lg },
  line: { width: '75%', height: 16, borderRadius: radii.pill, backgroundColor: colors.border },
  titleLine: { width: '40%', height: 24 },
  row: { flexDirection: 'row', gap: spacing.md },
  smallCover: {
    flex: 1,
    aspectRatio: 4 / 3,
    borderRadius: radii.button,
    backgroundColor: colors.border,
  },
});
