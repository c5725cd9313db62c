import { ScreenHeader } from '../components/common/ScreenHeader';

export function TranscriptScreen() {
  return <ScreenHeader title="Transcript" />;
}
