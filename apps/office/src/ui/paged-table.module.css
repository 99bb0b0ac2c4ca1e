.table td {
  overflow-wrap: anywhere;
}

/* Japanese may break anywhere, so a wide neighbour would squeeze a name to a letter a line. */
.table td:has(a) {
  min-width: 8.5rem;
}

.table .figure {
  text-align: right;
  white-space: nowrap;
}

.table .actions > * {
  justify-content: flex-end;
}

/* On a phone each row becomes a block of labelled lines. */
@media (max-width: 48em) {
  .table thead {
    display: none;
  }

  .table,
  .table tbody,
  .table tr {
    display: block;
  }

  .table tr {
    padding-block: var(--mantine-spacing-xs);
  }

  .table td {
    display: flex;
    gap: var(--mantine-spacing-sm);
    padding: 3px 0;
  }

  .table td:empty {
    display: none;
  }

  .table td[data-label]::before {
    content: attr(data-label);
    flex: 0 0 5.5rem;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
    line-height: 1.9;
    text-align: left;
    white-space: normal;
  }

  .table .actions > * {
    justify-content: flex-start;
  }
}
