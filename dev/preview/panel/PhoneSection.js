import { useStore } from 'zustand';

import { DEFAULT_FREE_SPACE_BYTES } from '../createPreviewStores';
import { ChoiceField, SwitchField } from './fields';
import { usePreview } from './usePreview';

const MINUTE_MS = 60_000;
const CLOCK_STEPS_MIN = [5, 30];

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'granted', label: 'Precise' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'denied', label: 'Denied' },
  { value: 'services_off', label: 'GPS off' },
];

const FREE_SPACE_OPTIONS = [
  { value: DEFAULT_FREE_SPACE_BYTES, label: '32 GB' },
  { value: 5_000_000, label: '5 MB' },
  { value: 0, label: 'None' },
];

const FONT_SCALE_OPTIONS = [1, 1.3, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }));

/** The simulated phone's own settings, and the last mail that it composed. */
export function PhoneSection() {
  const { devControls, previewStores } = usePreview();
  const device = useStore(previewStores.device);
  const { fontScale } = useStore(previewStores.display);
  const { lastMail } = useStore(previewStores.panel);

  return (
    <section>
      <h2>Phone</h2>
      <ChoiceField
        label="Location permission"
        options={PERMISSION_OPTIONS}
        value={device.locationPermission}
        onChange={devControls.setLocationPermission}
      />
      <ChoiceField
        label="Text size"
        options={FONT_SCALE_OPTIONS}
        value={fontScale}
        onChange={devControls.setFontScale}
      />
      <ChoiceField
        label="Free space"
        options={FREE_SPACE_OPTIONS}
        value={device.freeSpaceBytes}
        onChange={devControls.setFreeSpaceBytes}
      />
      <fieldset>
        <legend>Clock: {Math.round(device.clockOffsetMs / MINUTE_MS)} min ahead</legend>
        <div className="button-row">
          {CLOCK_STEPS_MIN.map((stepMin) => (
            <button key={stepMin} onClick={() => devControls.advanceClock(stepMin * MINUTE_MS)}>
              +{stepMin} min
            </button>
          ))}
          <button
            disabled={device.clockOffsetMs === 0}
            onClick={() => devControls.advanceClock(-device.clockOffsetMs)}
          >
            Real time
          </button>
        </div>
      </fieldset>
      <SwitchField
        label="Mail account"
        isOn={device.isMailAvailable}
        onChange={devControls.setMailAvailable}
      />
      {lastMail && (
        <article className="mail-message" aria-label="Last mail">
          <strong>{lastMail.subject}</strong>
          <p>To {lastMail.recipient}</p>
          {lastMail.body}
        </article>
      )}
    </section>
  );
}
