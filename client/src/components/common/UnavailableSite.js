import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { IllustratedMessage } from './IllustratedMessage';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces a screen whose site or station was removed by a catalogue or pack update. */
export function UnavailableSite() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <View style={styles.content}>
        <IllustratedMessage
          illustration="error"
          title={t('siteDetail.unavailableTitle')}
          message={t('siteDetail.unavailableMessage')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, padding: spacing.screen } });
