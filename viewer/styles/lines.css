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
  box-shadow: inset var(--stroke-bar) 0 var(--changed);
  background: color-mix(in srgb, var(--changed-ground) 50%, var(--surface));
}

.name {
  display: flex;
  flex: 1 1 5rem;
  min-width: auto;
  max-width: 100%;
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
  padding: var(--stroke-thick) var(--space-xs);
  border-radius: var(--radius-sm);
  background: var(--changed-ground);
  color: var(--changed);
  font-size: var(--font-caption);
  white-space: nowrap;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: flex-end;
  gap: 0 var(--space-sm);
  margin-left: auto;
  text-align: right;
}

.figures s {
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

.received {
  color: var(--changed);
  font-size: var(--font-small);
}

/* Red is kept for the line that needs correcting. */
.waiting output.failed,
.waiting .problem {
  color: var(--muted);
}

.working,
.received,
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
