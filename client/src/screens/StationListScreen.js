import { ScreenHeader } from '../components/common/ScreenHeader';

export function StationListScreen() {
  return <ScreenHeader title="StationList" />;
}
