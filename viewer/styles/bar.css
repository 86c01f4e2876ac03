.reply {
  margin-bottom: var(--space-md);
}

.bar {
  position: sticky;
  bottom: 0;
  margin: auto calc(-1 * var(--gutter)) 0;
  padding: 0 var(--gutter) max(var(--space-sm), env(safe-area-inset-bottom));
  border-top: var(--rule);
  background: var(--surface);
  font-size: var(--font-small);
}

.bar .buttons,
.bar textarea,
.status:not(:empty) {
  margin-top: var(--space-sm);
}

.bar textarea {
  word-break: break-all;
}

.progress {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-sm);
  margin-bottom: calc(-1 * var(--space-sm));
}

.progress span {
  flex: 1 1 8rem;
}

.done {
  color: var(--success);
}

.refused {
  color: var(--error);
}

/* With large text or a phone on its side, the bill needs the height. */
@media (max-height: 30em) {
  html {
    scroll-padding: var(--space-sm);
  }

  .bar {
    position: static;
  }
}

@media (min-width: 40em) {
  .bar {
    margin-inline: 0;
    padding: 0 0 var(--space-md);
    background: var(--ground);
  }
}
