@font-face {
  font-family: Alexandria;
  font-weight: 100 900;
  font-display: swap;
  src: url('alexandria.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --page: #f4f4f4;
  --card: #ffffff;
  --fill: #f4f4f4;
  --border: #e0e0e0;
  --ink: #1e1e1e;
  --secondary: #565656;
  --muted: #6b6b6b;
  --accent: #f2c31b;
  --on-accent: #1e1e1e;
  --link: #7a5b00;
  --accent-tint: #fff4c2;
  --success: #17692d;
  --success-tint: #e2f5e7;
  --danger: #b92020;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0a;
    --card: #1a1a1a;
    --fill: #333333;
    --border: #333333;
    --ink: #ffffff;
    --secondary: #c8c8c8;
    --muted: #a0a0a0;
    --link: #f2c31b;
    --accent-tint: #3a2e0a;
    --success: #5fd97f;
    --success-tint: #10331a;
    --danger: #ff8a8c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--secondary);
  font:
    15px/1.5 Alexandria,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}
main {
  display: grid;
  gap: 18px;
  max-width: 596px;
  margin: 0 auto;
  padding: clamp(18px, 5vw, 48px) 18px;
}
main.wide {
  max-width: 880px;
}
h1,
strong {
  color: var(--ink);
  font-weight: 600;
}
h1 {
  font-size: 23px;
  font-weight: 800;
  letter-spacing: -0.4px;
  line-height: 1.25;
  text-wrap: balance;
}
h1.large {
  margin: 12px 0 8px;
  font-size: 30px;
}
a {
  color: var(--link);
  font-weight: 600;
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
code {
  font:
    12px/1.6 ui-monospace,
    monospace;
}
footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
footer a {
  padding: 11px 0;
}

.note {
  display: block;
  color: var(--muted);
  font-size: 13px;
}
.label {
  color: var(--muted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.error {
  color: var(--danger);
}
.error:empty {
  position: absolute;
}
.centred {
  justify-items: center;
  text-align: center;
}

.wordmark {
  display: flex;
  gap: 10px;
  align-items: center;
  color: var(--ink);
  font-size: 19px;
  font-weight: 800;
}
.wordmark img {
  width: 36px;
  height: 36px;
}

.card,
.drop-zone {
  display: grid;
  gap: 10px;
  padding: clamp(18px, 4vw, 28px);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.icon {
  width: 64px;
  height: 64px;
  margin-bottom: 4px;
  padding: 17px;
  border-radius: 50%;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
  overflow: visible;
}
.icon.success {
  background: var(--success-tint);
  color: var(--success);
}
.icon.warning {
  background: var(--accent-tint);
  color: var(--link);
}
.icon.neutral {
  background: var(--fill);
}

.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  padding: 8px 24px;
  border-radius: 16px;
  background: var(--fill);
  color: var(--ink);
  font-size: 16px;
  font-weight: 700;
  text-decoration: none;
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button:active {
  opacity: 0.7;
}
.actions {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 10px;
  margin-top: 8px;
}
.actions .button {
  flex: 1 1 200px;
}

/* The transparent input covers the zone, so that a click or a drop anywhere in it chooses the file. */
.drop-zone {
  position: relative;
  border: 2px dashed var(--border);
}
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.drop-zone:hover,
.drop-zone:focus-within {
  border-color: var(--link);
}

dl {
  margin: 8px 0 4px;
  border-bottom: 1px solid var(--border);
}
dl div {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}
dt {
  flex: 0 0 140px;
  font-size: 14px;
}
dd {
  flex: 1 1 260px;
}

.company {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  align-items: center;
}
.company div {
  flex: 1 1 200px;
}
.company strong {
  font-size: 19px;
  font-weight: 700;
}
.company img {
  max-width: 180px;
  height: 64px;
  padding: 6px;
  border-radius: 10px;
  background: #ffffff;
  object-fit: contain;
}
.rule {
  width: 100%;
  height: 4px;
  margin: 6px 0 10px;
}

/* Phone browsers cannot page through an embedded PDF. A hidden object is not loaded. */
object {
  display: none;
}
@media (min-width: 768px) and (pointer: fine) {
  object {
    display: block;
    width: 100%;
    height: 85vh;
    border-radius: 16px;
  }
}
