import { useStore } from 'zustand';

import { NetworkSection } from './NetworkSection';
import { PhoneSection } from './PhoneSection';
import { usePreview } from './usePreview';
import { WalkSection } from './WalkSection';

/** Always visible in a wide window. In a narrow one it is a drawer, opened by a tab. */
export function ControlPanel() {
  const { panel: panelStore } = usePreview().previewStores;
  const { isOpen, statusMessage } = useStore(panelStore);
  const togglePanel = () => panelStore.setState({ isOpen: !isOpen });

  return (
    <div className="controls" data-open={isOpen} lang="en">
      <button
        className="controls-tab"
        aria-label="Preview controls"
        aria-expanded={isOpen}
        onClick={togglePanel}
      />
      <div className="controls-backdrop" onClick={togglePanel} />
      <aside className="controls-panel" aria-label="Preview controls">
        <header>
          <div>
            <h1>Sacbé preview</h1>
            <p>The phone app, on a simulated phone</p>
          </div>
          <button className="controls-close" onClick={togglePanel}>
            Done
          </button>
        </header>
        <div className="controls-sections">
          <WalkSection />
          <NetworkSection />
          <PhoneSection />
        </div>
        <footer role="status">{statusMessage}</footer>
      </aside>
    </div>
  );
}
