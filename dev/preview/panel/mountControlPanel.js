import { createRoot } from 'react-dom/client';

import { ControlPanel } from './ControlPanel';
import { PreviewContext } from './usePreview';
import './controlPanel.css';
import './fields.css';

/** Renders the control panel beside the body, which is the phone's screen. */
export function mountControlPanel(preview) {
  const container = document.documentElement.appendChild(document.createElement('div'));
  createRoot(container).render(
    <PreviewContext value={preview}>
      <ControlPanel />
    </PreviewContext>,
  );
}
