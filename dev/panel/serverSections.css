.panel-description {
  flex: 1 1 130px;
  min-width: 0;
  overflow-wrap: anywhere;
}

.panel p.panel-error {
  color: #b3141c;
}

@media (prefers-color-scheme: dark) {
  .panel p.panel-error {
    color: #ff9c9c;
  }
}

.panel-button.panel-secondary {
  padding: 0 12px;
  border: 1px solid var(--preview-outline);
  background: var(--preview-surface);
  color: var(--preview-primary);
  font-size: 13px;
}

.panel-code {
  font:
    700 18px/24px ui-monospace,
    Menlo,
    Consolas,
    monospace;
  letter-spacing: 2px;
  user-select: all;
}

.panel-mail summary {
  cursor: pointer;
}

.panel-mail > p {
  margin-top: 8px;
  white-space: pre-line;
}

.panel-invitation {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px 6px;
  margin: 0 16px 12px;
  padding: 12px 6px;
  border-radius: 14px;
  background: var(--preview-inset);
}

.panel-invitation output {
  width: 100%;
  text-align: center;
}

.panel-form > label {
  padding-block: 2px;
}

.panel .panel-field {
  width: 190px;
  color-scheme: light dark;
}

.panel-field::file-selector-button {
  padding: 6px 10px;
  border: 0;
  border-radius: 16px;
  background: var(--preview-inset);
  color: var(--preview-primary);
  font-size: 13px;
  font-weight: 600;
}
