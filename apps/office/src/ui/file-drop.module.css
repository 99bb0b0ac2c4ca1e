.target {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-lg);
  border: 2px dashed var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-md);
  color: var(--info-text);
  overflow-wrap: anywhere;
}

.target:hover,
.target:has(:focus-visible) {
  border-color: var(--info-text);
  background: var(--info-tint);
}

.target svg {
  flex: none;
}

.target input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
