.controls {
  --strong-font: Inter_600SemiBold, system-ui, sans-serif;
  color: var(--text);
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

.controls * {
  box-sizing: border-box;
  margin: 0;
}

.controls :focus-visible {
  outline: 2px solid var(--location);
  outline-offset: 2px;
}

/* Narrower than the app's screen margin, so that it covers no control. */
.controls-tab {
  position: fixed;
  top: calc(50% - 28px);
  left: 0;
  width: 12px;
  height: 56px;
  padding: 16px 5px;
  border: 0;
  border-radius: 0 8px 8px 0;
  background:
    linear-gradient(var(--onPrimary) 0 0) content-box,
    var(--imageOverlay);
  cursor: pointer;
}

.controls-backdrop {
  position: fixed;
  inset: 0;
  background: var(--scrim);
}

.controls-panel {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  flex-direction: column;
  width: min(400px, 100vw - 24px);
  overflow: hidden;
  border-radius: 0 20px 20px 0;
  background: var(--surface);
}

.controls[data-open='false'] :is(.controls-backdrop, .controls-panel) {
  display: none;
}

.controls-panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 16px 20px;
  background: var(--primary);
  color: var(--onPrimarySecondary);
}

.controls-panel h1 {
  color: var(--onPrimary);
  font:
    22px/28px Literata_700Bold,
    serif;
}

.controls-close {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primaryDark);
  color: var(--onPrimary);
  font: 14px var(--strong-font);
  cursor: pointer;
}

.controls-sections {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;
}

.controls-sections section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px 20px;
}

.controls-sections section + section {
  border-top: 1px solid var(--border);
}

.controls-sections h2 {
  font:
    18px/24px Literata_700Bold,
    serif;
}

.controls-sections p {
  color: var(--textSecondary);
}

.controls-panel footer:not(:empty) {
  padding: 12px 20px;
  background: var(--primaryTint);
  color: var(--primaryDark);
}

/* phoneFrame.css has the same breakpoint. */
@media (min-width: 880px) {
  .controls-tab,
  .controls-backdrop,
  .controls-close {
    display: none;
  }

  .controls[data-open] .controls-panel {
    position: static;
    display: flex;
    height: calc(var(--frame-height) + 20px);
    border-radius: 20px;
    box-shadow: 0 0 0 1px var(--border);
  }
}
