.link {
  display: flex;
  align-items: center;
  gap: 10px;
  flex: none;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 10px;
  color: #e6ecf8;
  text-decoration: none;
  scroll-margin-bottom: 64px;
}

.link:hover,
.link[data-status='active'] {
  background: #ffffff24;
}

.link[data-status='active'] {
  font-weight: 700;
}

.count {
  margin-left: auto;
}

/* Sign out stays in sight, however long the list above it. */
.foot {
  position: sticky;
  bottom: calc(-1 * var(--mantine-spacing-sm));
  margin-block: auto calc(-1 * var(--mantine-spacing-sm));
  padding-block: var(--mantine-spacing-xs);
  background: var(--sidebar);
}

/* A mouse needs less room than a thumb, and the whole list then fits a laptop's screen. */
@media (pointer: fine) {
  .link {
    min-height: 32px;
  }
}
