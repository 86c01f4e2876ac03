.lines > li + li {
  border-top: var(--rule);
}

.lines > li.sum {
  border-top-color: var(--text);
}

.sum .about > bdi,
.result .about > bdi {
  font-weight: 600;
}

.result {
  --size: var(--font-large);
}

.changed {
  background: var(--changed-ground);
}

.about small > * {
  margin-right: 0.4em;
}

button .audience::after {
  margin-left: 0.4em;
}

mark,
.remark {
  background: none;
  color: var(--changed);
}

mark {
  display: inline-block;
  font-weight: 600;
}

.row > small,
.row > .formula {
  width: 100%;
  margin-bottom: var(--space-xs);
}

.formula {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
  color: var(--muted);
  font-size: var(--font-small);
}

.row > .formula {
  padding-right: calc(var(--touch-target) + var(--space-xs));
}

.formula input {
  width: calc((var(--characters) + 0.5) * 1ch + 2 * var(--space-sm));
  max-width: 100%;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

/* A field's digits stand in the column of the other results. */
.bare .row,
.bare .amount {
  padding-right: var(--space-sm);
}

.figure .formula {
  flex-wrap: nowrap;
  justify-content: flex-end;
}

.figure input {
  min-width: min(4.5rem, 30vw);
  font-weight: 600;
  text-align: right;
}

.figure .formula bdi {
  margin-right: var(--space-sm);
  color: var(--text);
  font-weight: 600;
}

/* It floats, so that no row moves when a field is entered or left. */
.sign {
  position: absolute;
  right: 0;
  bottom: 0;
  width: var(--touch-target);
  height: var(--touch-target);
  padding: 0;
  font-size: min(var(--font-large), var(--space-lg));
}

.figure .sign {
  right: calc(100% + var(--space-xs));
}

.formula:not(:focus-within) .sign {
  display: none;
}

.failed output {
  color: var(--error);
}

/* Red is kept for the line that needs correcting. */
.waiting .problem {
  color: var(--muted);
}

.panel {
  padding: 0 var(--space-md) var(--space-md);
}

.add .link {
  width: 100%;
  padding: var(--space-sm) var(--space-md);
}

.add .link::before {
  content: '+ ';
  content: '+ ' / '';
}
