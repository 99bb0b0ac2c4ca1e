.week {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  align-items: start;
  gap: 16px 6px;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.day,
.event {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 100%), 1fr));
  gap: 6px;
}

.day > header,
.event,
.event > :first-child {
  grid-column: 1 / -1;
}

.day > header {
  position: sticky;
  top: var(--app-shell-header-offset, 0);
  z-index: 1;
  padding: 6px 8px;
  border-radius: var(--mantine-radius-md);
  background: var(--plain-tint);
}

.day > header[aria-current='date'] {
  color: white;
  background: var(--mantine-primary-color-filled);
}

.event {
  gap: 4px;
  padding: 4px;
  border-radius: var(--mantine-radius-md);
  background: var(--info-tint);
}

.posting {
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 6px 8px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  background: var(--mantine-color-body);
  text-decoration: none;
}

.posting:hover {
  box-shadow: 0 0 0 1px var(--info-text);
}

/* Where seven columns do not fit, the days follow one another down the page. */
@media (max-width: 74em) {
  .week {
    grid-template-columns: minmax(0, 1fr);
  }
}
