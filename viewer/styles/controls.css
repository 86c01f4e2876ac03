:focus-visible {
  outline: var(--stroke-thick) solid var(--mark);
  outline-offset: calc(-1 * var(--stroke-thick));
}

.primary:focus-visible {
  outline-offset: var(--stroke-thick);
}

h1:focus-visible {
  outline: none;
}

button,
input,
textarea,
.button {
  min-width: var(--touch-target);
  min-height: var(--touch-target);
  border: 0;
  background: none;
  color: inherit;
  /* Under 16px, iOS zooms in on a focused field. */
  font: inherit;
  text-align: inherit;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}

button {
  cursor: pointer;
}

button:active,
.button:active {
  opacity: var(--opacity-pressed);
}

.button,
.link {
  color: var(--accent);
  font-size: var(--font-small);
  font-weight: 600;
}

.link {
  align-self: flex-start;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: var(--space-sm);
  border: var(--stroke-thin) solid var(--mark);
  border-radius: var(--radius-md);
  background: var(--surface);
  text-align: center;
  text-decoration: none;
}

.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button:disabled,
.button[aria-disabled='true'] {
  opacity: var(--opacity-disabled);
  pointer-events: none;
}

.buttons,
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  border: 0;
}

.buttons > * {
  flex: auto;
}

/* The tick has room of its own, so a tap moves no chip. */
.chip {
  position: relative;
  display: block;
  max-width: 100%;
  padding: var(--space-sm) 1.2em;
  border-color: var(--muted);
  color: var(--text);
}

.chip[aria-pressed='true'] {
  padding-right: 0.7em;
  padding-left: 1.7em;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.chip[aria-pressed='true']::before {
  content: '✓';
  content: '✓' / '';
  position: absolute;
  left: 0.6em;
}

.choice {
  display: block;
  width: 100%;
  text-align: left;
}

.choice small {
  font-weight: 400;
}

.text-field,
legend {
  color: var(--muted);
  font-size: var(--font-small);
}

legend {
  margin-bottom: var(--space-xs);
}

input,
textarea {
  width: 100%;
  padding: var(--space-sm);
  border: var(--stroke-thin) solid var(--muted);
  border-radius: var(--radius-md);
  background: var(--surface);
  color: var(--text);
  font-size: var(--font-body);
  resize: none;
}

.text-field > * {
  display: block;
  margin-top: var(--space-xs);
}

input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
