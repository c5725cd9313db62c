import { useStore } from 'zustand';

import { SwitchField } from './fields';
import { usePreview } from './usePreview';

/** The controls of the connection and the development server. */
export function NetworkSection() {
  const { devControls, previewStores } = usePreview();
  const { isOnline, isNetworkSlow } = useStore(previewStores.device);

  return (
    <section>
      <h2>Network</h2>
      <SwitchField
        label="Airplane mode"
        isOn={!isOnline}
        onChange={(isOn) => devControls.setOnline(!isOn)}
      />
      <SwitchField
        label="Slow network"
        isOn={isNetworkSlow}
        onChange={devControls.setNetworkSlow}
      />
      <button onClick={devControls.publishUpdate}>Publish an update</button>
    </section>
  );
}
