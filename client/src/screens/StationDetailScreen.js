import { ScreenHeader } from '../components/common/ScreenHeader';

export function StationDetailScreen() {
  return <ScreenHeader title="StationDetail" />;
}
