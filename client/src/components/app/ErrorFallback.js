import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, spacing } from '../../theme';
import { Button } from '../common/Button';
import { IllustratedMessage } from '../common/IllustratedMessage';

export function ErrorFallback({ onReset }) {
  const { t } = useTranslation();
  const { tour: tourController } = useServices();

  function returnToSites() {
    // A running tour would reopen Tour Map, which may be the screen that failed.
    tourController.endTour();
    onReset();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <IllustratedMessage
          illustration="error"
          title={t('errorBoundary.title')}
          message={t('errorBoundary.message')}
        >
          <Button label={t('errorBoundary.action')} onPress={returnToSites} />
        </IllustratedMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

ErrorFallback.propTypes = { onReset: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: spacing.screen },
});
