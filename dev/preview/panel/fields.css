.controls-sections button {
  min-height: 40px;
  padding: 0 12px;
  border: 1px solid var(--primary);
  border-radius: 12px;
  background: var(--surface);
  color: var(--primary);
  font: 13px var(--strong-font);
  cursor: pointer;
}

.controls-sections button:hover {
  background: var(--primaryTint);
}

.controls button:active {
  opacity: 0.7;
}

.controls-sections button:is(.primary-button, [aria-current='true']) {
  background: var(--primary);
  color: var(--onPrimary);
}

.controls-sections button:disabled {
  border-color: transparent;
  background: var(--border);
  color: var(--textSecondary);
  cursor: default;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-row button {
  flex: auto;
}

.controls fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.controls legend {
  padding: 0 0 4px;
}

.choice-field div {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 12px;
  background: var(--surfaceMuted);
}

.choice-field label {
  position: relative;
  flex: auto;
  padding: 8px 4px;
  border-radius: 9px;
  color: var(--textSecondary);
  font: 12px/16px var(--strong-font);
  text-align: center;
}

.choice-field label:has(:checked) {
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--primary);
  color: var(--primary);
}

.choice-field input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.station-field div {
  display: grid;
  grid-template-columns: repeat(8, 1fr);
  gap: 6px;
}

.station-field button {
  min-height: 0;
  aspect-ratio: 1;
  padding: 0;
  border-radius: 50%;
}

.switch-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}

.switch-field input {
  width: 48px;
  height: 28px;
  border-radius: 14px;
  background: radial-gradient(circle, var(--surface) 11px, transparent 12px) left / 28px 28px
    no-repeat var(--borderStrong);
  transition: background 150ms;
  appearance: none;
  cursor: inherit;
}

.switch-field input:checked {
  background-color: var(--primary);
  background-position: right;
}

.mail-message {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 12px;
  background: var(--surfaceMuted);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.mail-message strong {
  font: 14px/20px var(--strong-font);
}
