import { useRoute } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { UnavailableSite } from '../components/common/UnavailableSite';
import { ReadinessChecklist } from '../components/readiness/ReadinessChecklist';
import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { useTour } from '../hooks/useTour';
import { useTranslation } from '../hooks/useTranslation';

export function ReadinessScreen() {
  const { t } = useTranslation();
  const tour = useTour(useRoute().params.siteId);
  const contentStyle = useScrollContentStyle();
  if (tour === null) return <UnavailableSite />;
  return (
    <Screen>
      <ScreenHeader title={t('readiness.title')} />
      <ScrollView contentContainerStyle={contentStyle}>
        <ReadinessChecklist tour={tour} />
      </ScrollView>
    </Screen>
  );
}
