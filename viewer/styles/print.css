@media print {
  body {
    background: none;
  }

  main {
    display: block;
    max-width: none;
    min-height: 0;
    padding: 0;
  }

  .actions,
  .lead {
    display: none;
  }

  .lines {
    margin-top: var(--space-md);
    overflow: visible;
    border-width: var(--stroke-thin) 0;
    border-radius: 0;
  }

  .line {
    padding: var(--space-sm) 0;
    break-inside: avoid;
  }

  .line.changed {
    box-shadow: none;
    background: none;
  }

  .line input {
    width: calc((var(--characters) + 0.25) * 1ch);
    min-width: 0;
    min-height: 0;
    padding: 0;
    border: 0;
    border-radius: 0;
    outline: 0;
    text-align: left;
  }
}
