.pdf-view {
  position: relative;
  flex: 1;
  align-self: stretch;
  background: #3a465c;
}

.pdf-scroller {
  --zoom: 1;
  position: absolute;
  inset: 0;
  overflow: auto;
  outline-offset: -2px;
  scrollbar-width: none;
  touch-action: pan-x pan-y;
  user-select: none;
}

.pdf-pages {
  display: grid;
  box-sizing: border-box;
  width: calc(100% * var(--zoom));
  gap: calc(10px * var(--zoom));
  padding: calc(16px * var(--zoom));
}

.pdf-page {
  position: relative;
  overflow: hidden;
  border-radius: 3px;
  background: white;
}

.pdf-canvas,
.pdf-canvas canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

.pdf-page button {
  position: absolute;
}
