.panel {
  display: grid;
  gap: 14px;
  color: var(--preview-text);
  font: var(--preview-font);
}

.panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 0 4px;
}

.panel h1 {
  font-size: 22px;
  font-weight: 700;
  line-height: 28px;
}

.panel p {
  color: var(--preview-muted);
  font-size: 13px;
}

.panel :focus-visible {
  outline: 2px solid var(--preview-primary);
  outline-offset: 2px;
}

.panel-section {
  border-radius: 18px;
  background: var(--preview-surface);
}

.panel-section > summary {
  padding: 12px 16px;
  font-size: 15px;
  font-weight: 700;
  cursor: pointer;
}

.panel-section > :not(summary) {
  border-top: 1px solid var(--preview-divider);
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 8px 16px;
}

.panel-text-row {
  align-items: end;
  padding-bottom: 12px;
}

.panel-text-row label {
  display: grid;
  flex: 1;
  gap: 4px;
}

.panel-input {
  width: 100%;
  min-height: 36px;
  padding: 0 10px;
  border: 1px solid var(--preview-outline);
  border-radius: 10px;
  background: var(--preview-surface);
}

.panel-button {
  min-height: 36px;
  padding: 0 16px;
  border-radius: 18px;
  background: var(--preview-primary);
  color: var(--preview-on-primary);
  font-weight: 600;
}

.panel-button:active,
.panel-button:disabled {
  opacity: 0.6;
}

.panel-switch {
  width: 40px;
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  background: var(--preview-outline);
  appearance: none;
  cursor: pointer;
}

.panel-switch::before {
  content: '';
  display: block;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--preview-surface);
  transition: transform 120ms;
}

.panel-switch:checked {
  background: var(--preview-primary);
}

.panel-switch:checked::before {
  transform: translateX(16px);
}

.panel-choices {
  display: flex;
  width: 220px;
  padding: 2px;
  border-radius: 16px;
  background: var(--preview-inset);
}

.panel-choices button {
  flex: auto;
  height: 28px;
  border-radius: 14px;
  color: var(--preview-muted);
  font-size: 12px;
  font-weight: 600;
}

.panel-choices [aria-pressed='true'] {
  background: var(--preview-primary);
  color: var(--preview-on-primary);
}
