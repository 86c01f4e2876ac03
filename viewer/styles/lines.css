.lines {
  overflow: hidden;
  padding: 0;
  list-style: none;
  font-variant-numeric: tabular-nums;
}

.line {
  --indent: calc(2rem + var(--space-sm));
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: var(--space-xs) var(--space-sm);
  padding: calc(var(--space-sm) + var(--space-xs)) var(--space-md);
  /* A label's stacked accents cannot spill over another line's amount. */
  contain: content;
}

.line + .line {
  border-top: var(--stroke-thin) solid var(--border);
}

.line.changed {
  background: var(--changed-ground);
}

.name {
  display: flex;
  flex: 1 1 8rem;
  align-items: baseline;
  gap: var(--space-sm);
  font-weight: 600;
}

.chip {
  padding: var(--stroke-thick) var(--space-xs);
  border-radius: var(--radius-sm);
  background: var(--tint);
  color: var(--accent);
  font-size: var(--font-small);
  font-weight: 600;
}

.name .chip {
  flex: 0 0 2rem;
  padding-right: 0;
  padding-left: 0;
  font-size: var(--font-caption);
  text-align: center;
}

.badge {
  padding: 0 var(--space-xs);
  border: var(--stroke-thin) solid;
  border-radius: var(--radius-sm);
  color: var(--changed);
  font-size: var(--font-caption);
  white-space: nowrap;
}

.figures {
  margin-left: auto;
  text-align: right;
}

.figures > * {
  display: inline-block;
  max-width: 100%;
}

.figures s {
  margin-right: var(--space-xs);
  color: var(--muted);
  font-size: var(--font-small);
}

/* Screen readers do not speak a strike-through. */
.figures s::before {
  content: '' / 'was ';
}

output {
  font-size: var(--font-large);
  font-weight: 700;
}

.line:last-child output:not(.failed) {
  font-size: var(--font-title);
}

output.failed {
  color: var(--error);
  font-size: var(--font-body);
  line-height: calc(1.4 * var(--font-large));
}

.detail {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: var(--space-xs) var(--space-sm);
  width: 100%;
  padding-left: var(--indent);
}

.formula {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
}

.formula .invalid {
  color: var(--error);
  text-decoration: underline wavy;
}

.working,
.note {
  color: var(--muted);
  font-size: var(--font-small);
}

.note {
  margin-left: auto;
}

.working,
.detail .problem {
  width: 100%;
}

.badge:empty,
.figures s:empty,
.detail > :empty {
  display: none;
}

@media (max-width: 18em) {
  .line {
    --indent: 0;
  }
}
