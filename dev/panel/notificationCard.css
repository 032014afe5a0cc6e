.notification-card {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 12px 16px;
  border-radius: 18px;
  background: var(--preview-surface);
  color: var(--preview-text);
  font: var(--preview-font);
  text-align: left;
  overflow-wrap: anywhere;
}

.notification-card svg {
  flex: 0 0 38px;
}

.notification-card strong {
  display: block;
}
