:root {
  --preview-page: #dadfea;
  --preview-surface: #ffffff;
  --preview-inset: #edf0f6;
  --preview-divider: #e0e6ef;
  --preview-outline: #7d8ba1;
  --preview-text: #16243b;
  --preview-muted: #4d5b72;
  --preview-primary: #002887;
  --preview-on-primary: #ffffff;
  --preview-font: 14px/20px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --preview-page: #060a13;
    --preview-surface: #151f33;
    --preview-inset: #222f4a;
    --preview-divider: #27344e;
    --preview-outline: #71809b;
    --preview-text: #e9eef8;
    --preview-muted: #9eabc2;
    --preview-primary: #a9c1ff;
    --preview-on-primary: #071a4d;
  }
}

.wide-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(28px, 4vw, 56px);
  padding: 0 24px;
  background: var(--preview-page);
  font: var(--preview-font);
}

.wide-layout > * {
  height: min(844px, 100vh - 40px);
}

.wide-layout > aside {
  flex: 0 1 420px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.phone {
  position: relative;
  flex: 0 0 390px;
  overflow: hidden;
  border-radius: 44px;
  background: #002887;
  box-shadow:
    0 0 0 8px #10151f,
    0 0 0 9px #4a556b,
    0 24px 60px #0b122059;
}

.phone iframe {
  width: 100%;
  height: 100%;
}

.phone-status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 16px 28px 0 34px;
  color: white;
  font-size: 15px;
  font-weight: 600;
  pointer-events: none;
}

.phone-status-bar > :first-child {
  flex: 1;
}

.phone-home-indicator {
  position: absolute;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--preview-outline);
  pointer-events: none;
}

/* A page cannot define env(safe-area-inset-*), so this overrides the padding that refers to it. */
.in-phone-frame > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.notification-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  border-radius: 18px;
  box-shadow: 0 8px 28px #0b122059;
}

.in-phone-frame .notification-banner {
  top: 47px;
}

@media (prefers-reduced-motion: no-preference) {
  .notification-banner {
    animation: banner-entry 200ms ease-out;
  }
}

@keyframes banner-entry {
  from {
    transform: translateY(-150%);
  }
}

.panel-handle {
  position: fixed;
  top: calc(50% - 28px);
  left: 0;
  z-index: 10000;
  width: 14px;
  height: 56px;
  padding: 8px 9px 8px 0;
}

.panel-handle::before {
  content: '';
  display: block;
  height: 100%;
  border-radius: 0 5px 5px 0;
  background: var(--preview-outline);
  opacity: 0.6;
}

.panel-handle:hover::before {
  opacity: 1;
}

.panel-drawer {
  width: min(100%, 440px);
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 16px;
  background: var(--preview-page);
}
