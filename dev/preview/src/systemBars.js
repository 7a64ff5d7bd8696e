const SYSTEM_BARS_HTML = `
  <div class="system-bars" aria-hidden="true">
    <div class="system-status-bar">
      <svg width="52" height="13" viewBox="0 0 52 13" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3.5h3V12h-3zM15 1h3v11h-3z" />
        <rect x="26.5" y="1" width="22" height="11" rx="3" fill="none" stroke="currentColor" />
        <rect x="28.5" y="3" width="18" height="7" rx="1.5" />
        <rect x="50" y="4.5" width="1.5" height="4" rx="0.75" />
      </svg>
    </div>
    <div class="system-home-indicator"></div>
  </div>`;

/** Draws a status bar and a home indicator. Their presence turns on the safe-area insets in systemUi.css. */
export function showSystemBars() {
  document.body.insertAdjacentHTML('beforeend', SYSTEM_BARS_HTML);
}
