.link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 42px;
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
