button {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}

button,
label,
input {
  cursor: pointer;
}

button:hover {
  box-shadow: inset 0 0 0 1px var(--muted);
}

.summary {
  flex: 1;
  min-width: 0;
  text-align: left;
}

.summary > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.code {
  width: 100px;
  font-size: 16px;
  font-weight: 600;
  letter-spacing: 0.06em;
}

li:first-child .code {
  background: var(--accent);
  color: var(--on-accent);
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 3px 0;
}

.segments {
  display: flex;
  flex: none;
  width: 236px;
  padding: 2px;
  border-radius: 16px;
  background: var(--fill);
}

.segments label {
  position: relative;
  flex: 1;
  padding: 5px 6px;
  border-radius: 14px;
  font-size: 12px;
  text-align: center;
  white-space: nowrap;
}

.segments label:has(:checked) {
  background: var(--selected);
  color: var(--card);
}

.segments label:has(:focus-visible) {
  outline: 2px solid var(--link);
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
}

#display .field > span {
  display: none;
}

#display .segments {
  width: auto;
  background: var(--card);
}

#display .segments label {
  padding-inline: 14px;
}

[role='switch'] {
  flex: none;
  width: 40px;
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  background: light-dark(#c9c9cc, #48484a);
  appearance: none;
}

[role='switch']::before {
  display: block;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: #fff;
  content: '';
  transition: translate 120ms;
}

[role='switch']:checked {
  background: var(--accent);
}

[role='switch']:checked::before {
  translate: 16px;
}
