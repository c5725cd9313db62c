import { ScreenHeader } from '../components/common/ScreenHeader';

export function PhotoViewerScreen() {
  return <ScreenHeader title="PhotoViewer" />;
}
