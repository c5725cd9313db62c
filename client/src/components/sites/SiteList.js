import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { sitePropType } from '../common/propTypes';
import { ComingSoonCard } from './ComingSoonCard';
import { SiteCard } from './SiteCard';
import { SiteListHeader } from './SiteListHeader';

const COLUMN_COUNT = 2;
const CELL_PADDING = spacing.md / 2;

function buildListItems(sites) {
  const availableSites = sites.filter((site) => site.isAvailable);
  const comingSoonSites = sites.filter((site) => !site.isAvailable);
  return [
    ...availableSites.map((site) => ({ type: 'available', site })),
    ...(comingSoonSites.length > 0 ? [{ type: 'heading' }] : []),
    ...comingSoonSites.map((site) => ({ type: 'comingSoon', site })),
  ];
}

function setColumnSpan(layout, item) {
  layout.span = item.type === 'comingSoon' ? 1 : COLUMN_COUNT;
}

/** Available sites at full width, then the others in two columns. Pulling down refreshes it. */
export function SiteList({ sites, onSelectComingSoon }) {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await catalogue.refreshCatalogue();
    setIsRefreshing(false);
  }

  function renderItem({ item: { type, site } }) {
    return (
      <View style={styles.cell}>
        {type === 'available' && <SiteCard site={site} />}
        {type === 'heading' && (
          <AppText role="heading" variant="title" style={styles.heading}>
            {t('sites.moreSites')}
          </AppText>
        )}
        {type === 'comingSoon' && (
          <ComingSoonCard site={site} onPress={() => onSelectComingSoon(site)} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      testID="site-list"
      data={buildListItems(sites)}
      numColumns={COLUMN_COUNT}
      overrideItemLayout={setColumnSpan}
      getItemType={(item) => item.type}
      keyExtractor={(item) => `${item.type}/${item.site?.id}`}
      renderItem={renderItem}
      // The default scrolls a notice that appears in the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={SiteListHeader}
      ListHeaderComponentStyle={styles.cell}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          colors={[colors.primary]}
          tintColor={colors.primary}
          onRefresh={handleRefresh}
        />
      }
    />
  );
}

SiteList.propTypes = {
  sites: PropTypes.arrayOf(sitePropType).isRequired,
  onSelectComingSoon: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - CELL_PADDING, paddingTop: spacing.screen },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
  heading: { marginTop: spacing.md },
});
