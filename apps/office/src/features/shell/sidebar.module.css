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

/* A mouse needs less room than a thumb, and the whole list then fits a laptop's screen. */
@media (pointer: fine) {
  .link {
    min-height: 32px;
  }
}
