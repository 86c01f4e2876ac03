/* The variables come from src/theme, through bundling/theme.ts. */

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

html {
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
  /* Keeps a focused field clear of the bar. */
  scroll-padding: var(--space-xl) 0 8rem;
}

body {
  background: var(--ground);
  color: var(--text);
  font: var(--font-body) / 1.4 system-ui, -apple-system, 'Segoe UI', Roboto,
    sans-serif;
  overflow-wrap: break-word;
}

main {
  --gutter: max(
    var(--space-md),
    env(safe-area-inset-left),
    env(safe-area-inset-right)
  );
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  max-width: 40rem;
  min-height: 100vh;
  min-height: 100dvh;
  margin: auto;
  padding: var(--space-lg) var(--gutter) 0;
}

noscript {
  display: block;
  padding: var(--space-lg);
}

h1 {
  margin: var(--space-xs) 0;
  font-size: var(--font-display);
  line-height: 1.2;
  letter-spacing: -0.02em;
  outline: none;
}

.eyebrow {
  color: var(--accent);
  font-size: var(--font-caption);
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.lead,
.privacy {
  color: var(--muted);
  font-size: var(--font-small);
  text-wrap: pretty;
}

.privacy {
  font-size: var(--font-caption);
}

.card {
  border: var(--stroke-thin) solid var(--border);
  border-radius: var(--radius-lg);
  background: var(--surface);
}

.problem {
  color: var(--error);
  font-size: var(--font-small);
}

.unseen {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.actions {
  display: contents;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.toolbar > * {
  flex: 1 1 7.5rem;
}

.bar {
  position: sticky;
  bottom: 0;
  order: 1;
  display: flex;
  flex-direction: column;
  margin: auto calc(-1 * var(--gutter)) 0;
  padding: var(--space-sm) var(--gutter)
    max(var(--space-sm), env(safe-area-inset-bottom));
  border-top: var(--stroke-thin) solid var(--border);
  background: var(--surface);
}

.bar > :not(.button, :empty),
.bar > textarea {
  margin-bottom: var(--space-sm);
}

.notice {
  max-width: 32rem;
  gap: var(--space-lg);
  padding-top: 12vh;
  padding-bottom: var(--space-xl);
}

.notice .lead {
  margin-top: var(--space-sm);
  font-size: var(--font-body);
}

.paste {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md);
}

.paste label {
  font-size: var(--font-small);
  font-weight: 600;
}

/* With large text or a phone on its side, the lines need the height. */
@media (max-height: 30em) {
  .bar {
    position: static;
  }
}

@media (min-width: 40em) {
  .bar {
    padding-bottom: var(--space-md);
    border: 0;
    background: var(--ground);
  }
}

@media screen and (min-width: 56em) {
  .replay {
    display: grid;
    grid-template-columns: 1fr 18rem;
    place-content: start stretch;
    align-items: start;
    gap: var(--space-lg);
    max-width: 58rem;
    padding: calc(2 * var(--space-xl)) var(--space-xl);
  }

  .replay header {
    grid-column: 1 / -1;
  }

  .actions {
    position: sticky;
    top: var(--space-lg);
    display: grid;
    gap: var(--space-sm);
  }

  .bar {
    position: static;
    order: 0;
    margin: 0;
    padding: 0;
  }

  .bar > .button {
    order: -1;
    margin-bottom: var(--space-sm);
  }
}
