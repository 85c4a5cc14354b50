.statusBar,
.navigationBar {
  position: absolute;
  display: flex;
  width: 100%;
  color: var(--bar-color);
}

.statusBar {
  top: 0;
  gap: 8px;
  align-items: center;
  padding: 4px 24px 0;
  font: 13px var(--font-semiBold);
  outline-offset: -2px;
}

/* The camera cutout. */
.statusBar::before {
  content: '';
  position: absolute;
  top: 11px;
  left: calc(50% - 7px);
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: radial-gradient(circle, #222a3a 25%, #000 45%);
}

[data-landscape='true'] .statusBar::before {
  top: calc(var(--display-height) / 2 - 7px);
  left: 11px;
}

.icons,
.torch {
  display: flex;
  gap: 4px;
  align-items: center;
}

.icons {
  margin-left: auto;
}

.torch {
  padding: 2px 8px 2px 6px;
  border-radius: 10px;
  background: var(--torch);
  color: #2a1c00;
  font-size: 12px;
}

.navigationBar {
  bottom: 0;
  justify-content: center;
}

.navigationBar button {
  display: grid;
  place-items: center;
  width: 80px;
  border-radius: 16px;
  opacity: 0.7;
  outline-offset: -2px;
}

.navigationBar button:hover {
  background: rgb(128 128 128 / 20%);
  opacity: 1;
}
