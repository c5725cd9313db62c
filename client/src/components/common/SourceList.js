import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { LinkRow } from './ListRow';

/** A row for a RowGroup that expands to list `sources`. */
export function SourceList({ sources }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LinkRow
        icon="library-outline"
        title={t('about.sources')}
        subtitle={t('about.sourceCount', { count: sources.length })}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        sources.map(({ id, title, url }) => (
          <View key={id} style={styles.source}>
            <AppText selectable variant="caption">
              {title}
            </AppText>
            {Boolean(url) && (
              <AppText selectable variant="caption" color={colors.textSecondary}>
                {url}
              </AppText>
            )}
          </View>
        ))}
    </>
  );
}

SourceList.propTypes = {
  sources: PropTypes.arrayOf(
    PropTypes.shape({
      id: PropTypes.string.isRequired,
      title: PropTypes.string.isRequired,
      url: PropTypes.string,
    }),
  ).isRequired,
};

const styles = StyleSheet.create({
  source: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
});
