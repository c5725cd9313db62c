import { ScreenHeader } from '../components/common/ScreenHeader';

export function TourMapScreen() {
  return <ScreenHeader title="TourMap" />;
}
