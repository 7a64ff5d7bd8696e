@font-face {
  font-family: Alexandria;
  font-weight: 400;
  src: url('/__dev/fonts/400Regular/Alexandria_400Regular.ttf');
}

@font-face {
  font-family: Alexandria;
  font-weight: 600;
  src: url('/__dev/fonts/600SemiBold/Alexandria_600SemiBold.ttf');
}

:root {
  --backdrop: light-dark(#e7e7ea, #232326);
  --card: light-dark(#fff, #141414);
  --fill: light-dark(#f4f4f4, #242424);
  --selected: light-dark(#1e1e1e, #f4f4f4);
  --border: light-dark(#e0e0e0, #333);
  --text: light-dark(#1e1e1e, #fff);
  --muted: light-dark(#626262, #a8a8a8);
  --link: light-dark(#7a5b00, #f2c31b);
  --accent: #f2c31b;
  --on-accent: #1e1e1e;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body:not([hidden]) {
  display: grid;
  grid-template: 100vh / minmax(0, 1fr) 424px;
  background: var(--backdrop);
  color: var(--text);
  font:
    13px/1.4 Alexandria,
    system-ui,
    sans-serif;
}

main {
  display: grid;
  grid-template: auto minmax(0, 1fr) / 100%;
  gap: 14px;
  padding: 14px 20px 20px;
  overflow: clip;
}

#display {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 10px;
}

#viewport {
  position: relative;
}

#frame {
  --radius: 44px;
  position: absolute;
  top: 50%;
  left: 50%;
  padding: 11px;
  border-radius: calc(var(--radius) + 11px);
  background: #0d0d0e;
  box-shadow:
    0 0 0 2px #55555a,
    0 20px 50px rgb(0 0 0 / 25%);
}

#frame:not([data-size='phone']) {
  --radius: 20px;
}

#frame iframe {
  display: block;
  border: 0;
  border-radius: var(--radius);
  background: var(--card);
}

aside {
  overflow-y: auto;
  border-left: 1px solid var(--border);
  background: var(--card);
  scrollbar-width: thin;
}

aside > * {
  padding: 14px 20px;
}

aside > * + * {
  border-top: 1px solid var(--border);
}

aside header {
  display: flex;
  align-items: center;
  gap: 10px;
}

aside header img {
  width: 30px;
  height: 30px;
}

h1 {
  flex: 1;
  font-size: 16px;
  font-weight: 600;
}

aside h2 {
  margin-bottom: 6px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

p,
small {
  display: block;
  color: var(--muted);
  font-size: 12px;
}

a {
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}

#messages {
  display: grid;
  gap: 6px;
  max-height: 138px;
  overflow-y: auto;
  scrollbar-width: thin;
}

#messages li {
  display: flex;
  gap: 6px;
  min-width: 0;
}

.empty-state {
  padding: 17px;
  border-radius: 12px;
  background: var(--fill);
  text-align: center;
}

:not(:empty) + .empty-state {
  display: none;
}

#test-logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin-top: 8px;
}

#test-logins strong {
  text-transform: capitalize;
}

#message {
  width: 640px;
  margin: auto;
  border: 0;
  border-radius: 20px;
  background: var(--card);
}

#message::backdrop {
  background: rgb(0 0 0 / 50%);
}

#message form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 20px;
}

#message h2 {
  font-size: 15px;
}

#message iframe {
  display: block;
  width: 100%;
  height: 70vh;
  border: 0;
  background: #fff;
}

#toast {
  position: fixed;
  right: 20px;
  bottom: 20px;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--selected);
  color: var(--card);
  opacity: 0;
  pointer-events: none;
}
