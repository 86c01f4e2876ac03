/* The variables come from src/theme, through bundling/theme.ts. */

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

html {
  --rule: var(--stroke-thin) solid var(--border);
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
  /* Keeps a focused field clear of the bar. */
  scroll-padding: var(--space-sm) 0 8rem;
  /* The page anchors itself, for Safari does not. */
  overflow-anchor: none;
}

body {
  background: var(--ground);
  color: var(--text);
  font: var(--font-body) / 1.3 system-ui, -apple-system, 'Segoe UI', Roboto,
    sans-serif;
  overflow-wrap: break-word;
}

main {
  --gutter: max(
    var(--space-md),
    env(safe-area-inset-left),
    env(safe-area-inset-right)
  );
  max-width: 40rem;
  min-height: 100vh;
  min-height: 100dvh;
  margin: auto;
  padding: var(--space-md) var(--gutter) 0;
}

main,
.overview,
.details,
.form,
.panel,
.reply,
.receipt {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

header {
  margin-bottom: var(--space-xs);
}

noscript {
  display: block;
  padding: var(--space-lg);
}

h1 {
  font-size: var(--font-title);
  letter-spacing: -0.01em;
}

h2 {
  font: inherit;
}

ul,
ol {
  list-style: none;
}

small,
.lead {
  display: block;
  color: var(--muted);
  font-size: var(--font-small);
}

[hidden],
:is(small, s, mark, ul, fieldset, .about span, .about bdi, .passed):empty {
  display: none !important;
}

.card {
  overflow: hidden;
  border: var(--rule);
  border-radius: var(--radius-lg);
  background: var(--surface);
}

.form {
  padding: var(--space-md);
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 var(--space-sm);
  margin-top: var(--space-md);
}

.heading h2 {
  color: var(--muted);
  font-size: var(--font-caption);
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.problem {
  color: var(--error);
}

.unseen,
.evident .amount {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  white-space: nowrap;
}

.notice {
  max-width: 32rem;
  gap: var(--space-md);
  padding-top: 12vh;
  padding-bottom: var(--space-xl);
}

.notice .lead {
  margin-top: var(--space-sm);
  font-size: var(--font-body);
}

/* The bar sticks to the whole page, and not only to the bill. */
.details {
  display: contents;
}

@media screen and (min-width: 56em) {
  .bill {
    display: grid;
    grid-template-columns: 5fr 6fr;
    place-content: start stretch;
    align-items: start;
    gap: 0 var(--space-xl);
    max-width: 64rem;
    padding: var(--space-xl) var(--space-xl) 0;
  }

  header {
    grid-column: 1 / -1;
  }

  h1 {
    font-size: var(--font-display);
  }

  .overview {
    position: sticky;
    top: var(--space-md);
    overflow-y: auto;
    max-height: calc(100vh - var(--space-xl));
    margin-top: var(--space-md);
  }

  .overview > * {
    flex: none;
  }

  .details {
    display: flex;
  }
}
