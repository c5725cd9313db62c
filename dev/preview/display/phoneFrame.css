/* The body is the phone's screen, because react-native-web renders each Modal into it. */
:root {
  --inset-top: env(safe-area-inset-top);
  --inset-bottom: env(safe-area-inset-bottom);
  --system-ui-display: none;
  overflow: hidden;
  background: var(--surfaceMuted);
}

:root > body {
  /* A transform makes the body the containing block of its position: fixed descendants. */
  transform: translate(0);
  overflow: clip;
  background: var(--surface);
}

/* A phone's scroll bars take no width. */
body * {
  scrollbar-width: none;
}

/* Unlike a phone, a browser scrolls an overflow: hidden view to reveal a focused or clicked pin. */
body [data-testid='plan-map'] {
  overflow: clip;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

body::before,
body::after {
  content: '';
  display: var(--system-ui-display);
  position: fixed;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  background: var(--text);
  pointer-events: none;
}

/* The notch. */
body::before {
  top: 0;
  width: 160px;
  height: 32px;
  border-radius: 0 0 20px 20px;
}

/* The home indicator. */
body::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

:root.has-phone-insets {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --system-ui-display: block;
}

/* controlPanel.css has the same breakpoint. */
@media (min-width: 880px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
    --system-ui-display: block;
    --frame-height: min(844px, 100vh - 48px);
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
  }

  :root > body {
    flex: none;
    width: 390px;
    height: var(--frame-height);
    border-radius: 44px;
    box-shadow:
      0 0 0 10px var(--text),
      0 16px 48px var(--scrim);
  }
}
