@media print {
  @page {
    margin: 18mm;
  }

  html {
    font-size: 11pt;
  }

  body,
  .card,
  .changed,
  .open {
    background: none;
  }

  main,
  .receipt {
    display: block;
    max-width: none;
    min-height: 0;
    padding: 0;
  }

  h1 {
    margin-bottom: var(--space-md);
    font-size: var(--font-display);
  }

  .reply,
  .bar,
  .lead,
  .add,
  .panel,
  .sign,
  .link,
  .heading small,
  .figure .formula,
  button.row::after,
  button .audience::after {
    display: none;
  }

  .card {
    overflow: visible;
    border-width: var(--stroke-thin) 0;
    border-radius: 0;
  }

  .heading {
    margin: var(--space-lg) 0 var(--space-sm);
  }

  li {
    break-inside: avoid;
  }

  .row,
  button.row,
  .bare .row,
  .checks,
  .history,
  .why li {
    min-height: 0;
    padding: var(--space-xs) 0;
  }

  .about {
    min-height: 0;
  }

  button.about small {
    display: inline;
    margin-left: var(--space-sm);
  }

  .bare .amount {
    padding: 0;
    position: static;
    width: auto;
    height: auto;
    overflow: visible;
    clip-path: none;
  }

  .formula input {
    width: calc(var(--characters) * 1ch);
    min-width: 0;
    min-height: 0;
    padding: 0;
    border: 0;
    border-radius: 0;
    outline: 0;
    background: none;
    color: inherit;
    font-size: inherit;
  }
}
