.total {
  --size: var(--font-display);
  padding-block: var(--space-md);
}

.total .amount {
  font-weight: 700;
}

.people > li,
.checks {
  border-top: var(--rule);
}

button.row,
.why li {
  padding-right: calc(var(--space-md) + 1rem);
}

button.row::after {
  position: absolute;
  right: var(--space-md);
}

.why ul {
  padding: 0 0 var(--space-sm) var(--space-md);
  font-size: var(--font-small);
}

.why ul + ul {
  padding-top: var(--space-sm);
  border-top: var(--rule);
}

.why li {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-sm);
  padding-block: var(--stroke-thick);
}

.why bdi {
  flex: 1 1 6rem;
  text-align: left;
}

.why span {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}

.checks,
.history {
  padding: calc(var(--space-sm) + var(--space-xs)) var(--space-md);
  font-size: var(--font-small);
}

.passed {
  color: var(--success);
}

.passed::before {
  content: '✓ ';
  content: '✓ ' / '';
}

.problems {
  color: var(--error);
}

.history {
  background: var(--changed-ground);
}

.history h2 {
  color: var(--changed);
  font-size: var(--font-body);
  font-weight: 700;
}
