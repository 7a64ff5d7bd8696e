/* The parts of the screen that the operating system draws on a phone. */
:root {
  --system-font: system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  --system-inset-top: 47px;
  --system-inset-bottom: 28px;
}

@media (min-width: 768px), (max-width: 340px) {
  :root {
    --system-inset-top: 24px;
    --system-inset-bottom: 20px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that SafeAreaProvider measures. */
body:has(.system-bars) > [style*='safe-area-inset-top'] {
  padding-top: var(--system-inset-top) !important;
  padding-bottom: var(--system-inset-bottom) !important;
}

/* A phone has overlay scroll indicators and no focus ring around text fields. */
* {
  scrollbar-width: none;
}

input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* A multiline field grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* The browser's equivalent of AppText's lineBreakStrategyIOS. */
body {
  text-wrap-style: pretty;
}

.system-bars > * {
  position: fixed;
  inset-inline: 0;
  z-index: 10000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-status-bar {
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--system-inset-top);
  padding: 4px 28px 0 36px;
  font: 600 14px var(--system-font);
}

/* A sheet's backdrop is mid-grey, which the difference blend maps to itself. */
body:has([aria-modal='true']) .system-status-bar {
  mix-blend-mode: normal;
}

.system-status-bar::before {
  content: '9:41';
}

.system-home-indicator {
  bottom: 0;
  width: 134px;
  height: 5px;
  margin: 0 auto 7px;
  border-radius: 3px;
  background: currentColor;
}

.system-dialog {
  --surface: #f2f2f7;
  --row: #fff;
  --text: #111;
  --secondary-text: #5c5c63;
  --tint: #0060df;
  padding: 20px 16px 16px;
  background: var(--surface);
  color: var(--text);
  font: 15px/1.35 var(--system-font);
  text-align: center;
  overflow-wrap: anywhere;
}

@media (prefers-color-scheme: dark) {
  .system-dialog {
    --surface: #242426;
    --row: #363639;
    --text: #fff;
    --secondary-text: #b8b8bf;
    --tint: #6cb4ff;
  }
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-alert {
  width: 290px;
  margin: auto;
  border-radius: 24px;
}

.system-sheet {
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding-bottom: 36px;
  border-radius: 24px 24px 0 0;
}

.system-dialog h2 {
  margin-bottom: 12px;
  outline: none;
  font-size: 16px;
  font-weight: 600;
}

.system-dialog p,
.system-dialog small {
  flex: none;
  color: var(--secondary-text);
  font-size: 13px;
}

.system-dialog form {
  display: flex;
  gap: 8px;
  margin-top: 16px;
}

.system-dialog button {
  flex: 1;
  min-height: 48px;
  border-radius: 24px;
  background: var(--row);
  color: var(--tint);
  font-weight: 600;
}

.system-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-top: 8px;
  padding: 16px;
  border-radius: 14px;
  background: var(--row);
  text-align: left;
}

.system-row input {
  width: 22px;
  height: 22px;
}
