/* What the rows of the answer and of the receipt share. */

.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-sm);
  width: 100%;
  min-height: calc(var(--touch-target) + var(--space-xs));
  padding: calc(1.5 * var(--space-xs)) var(--space-md);
  /* A label's stacked accents cannot spill over another row's amount. */
  overflow: hidden;
  /* A row that an edit only moves is then not painted again. */
  contain: content;
}

.about {
  flex: 1 1 6rem;
}

.figure {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 0 var(--space-sm);
  margin-left: auto;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

/* A long number gets smaller, and is never cut short. */
.amount {
  font-size: min(var(--size, 1rem), 110vw / var(--characters));
  font-weight: 600;
}

s {
  color: var(--muted);
  font-size: var(--font-small);
}

/* Screen readers do not speak a strike-through. */
s::before {
  content: '' / 'was ';
}

.open {
  background: var(--tint);
}

button.row::after,
button .audience::after {
  content: '';
  display: inline-block;
  width: 0.45em;
  height: 0.45em;
  border: solid var(--accent);
  border-width: 0 var(--stroke-thick) var(--stroke-thick) 0;
  transform: translateY(-40%) rotate(45deg);
}

.open button.row::after,
.open button .audience::after {
  transform: translateY(10%) rotate(225deg);
}
