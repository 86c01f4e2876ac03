:focus-visible {
  outline: var(--stroke-thick) solid var(--mark);
  outline-offset: var(--stroke-thick);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: var(--touch-target);
  padding: var(--space-sm);
  border: var(--stroke-thin) solid var(--border);
  border-radius: var(--radius-md);
  background: var(--surface);
  color: var(--accent);
  font: inherit;
  font-size: var(--font-small);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

.primary {
  min-height: calc(var(--touch-target) + var(--space-xs));
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-size: var(--font-body);
}

@media (hover: hover) {
  .button:hover,
  input:hover {
    border-color: var(--mark);
  }
}

.button:active {
  opacity: var(--opacity-pressed);
}

.button:disabled,
.button[aria-disabled='true'] {
  color: var(--muted);
  opacity: var(--opacity-disabled);
  pointer-events: none;
}

input,
textarea {
  min-height: var(--touch-target);
  padding: var(--space-sm);
  border: var(--stroke-thin) solid var(--muted);
  border-radius: var(--radius-md);
  background: var(--surface);
  color: inherit;
  /* Under 16px, iOS zooms in on a focused field. */
  font: inherit;
}

input {
  width: calc((var(--characters) + 1) * 1ch + 2 * var(--space-sm));
  min-width: var(--touch-target);
  max-width: 100%;
  padding-right: var(--space-xs);
  padding-left: var(--space-xs);
  text-align: center;
}

textarea {
  width: 100%;
  resize: none;
}

textarea[readonly] {
  word-break: break-all;
}

input:focus,
textarea:focus {
  outline: var(--stroke-thick) solid var(--mark);
  outline-offset: calc(-1 * var(--stroke-thin));
}

input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.status {
  font-size: var(--font-small);
}

.status.done {
  color: var(--success);
}

.status.refused {
  color: var(--error);
}
