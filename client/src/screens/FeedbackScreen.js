import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CategoryField } from '../components/feedback/CategoryField';
import { MessageField } from '../components/feedback/MessageField';
import { RatingField } from '../components/feedback/RatingField';
import { SendControls } from '../components/feedback/SendControls';
import { SubjectFields } from '../components/feedback/SubjectFields';
import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { styles } from '../styles/feedbackStyles';

/** The optional route params `siteId` and `stationId` prefill the draft. */
export function FeedbackScreen() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { siteId, stationId = null } = useRoute().params ?? {};
  const scrollViewRef = useRef(null);
  const messageFieldTopRef = useRef(0);
  const contentStyle = useScrollContentStyle();

  useEffect(() => {
    if (siteId) feedback.updateDraft({ siteId, stationId });
  }, [feedback, siteId, stationId]);

  useEffect(() => {
    // iOS does not scroll a multiline input clear of the keyboard.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollViewRef.current.scrollTo({ y: messageFieldTopRef.current });
    });
    return () => subscription.remove();
  }, []);

  function recordMessageFieldTop({ nativeEvent }) {
    messageFieldTopRef.current = nativeEvent.layout.y;
  }

  return (
    <Screen>
      <ScreenHeader title={t('feedback.title')} />
      {/* Android is edge-to-edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.fields]}
        >
          <RatingField />
          <CategoryField />
          <SubjectFields />
          <View onLayout={recordMessageFieldTop}>
            <MessageField />
          </View>
          <SendControls onOutcomeLayout={() => scrollViewRef.current.scrollToEnd()} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
