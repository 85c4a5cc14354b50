.device {
  --cap-face: var(--surface);
  --cap-edge: var(--line);
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  align-items: center;
  justify-content: center;
}

@media (prefers-color-scheme: dark) {
  .device {
    --cap-face: var(--line);
    --cap-edge: var(--background);
  }
}

.device:disabled {
  pointer-events: none;
}

.device:disabled > div {
  opacity: 0.35;
}

.device:disabled > p {
  visibility: hidden;
}

.cap {
  display: grid;
  place-content: center;
  border: 1px solid var(--cap-edge);
  border-bottom-width: 3px;
  border-radius: 9px;
  background: var(--cap-face);
  font: 12px var(--font-mono);
  touch-action: none;
}

.cap:hover {
  border-color: var(--accent);
}

.cap[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accentSoft);
  color: var(--accent);
}

.cap:active,
.cap[data-held='true'] {
  border-width: 3px 1px 1px;
  background: var(--accent);
  color: var(--onAccent);
}

.headset > div,
.mouse,
.sensor,
.keyboard {
  border: 1px solid var(--line);
  background: var(--sunken);
  box-shadow: 0 3px 0 var(--line);
}

.headset {
  position: relative;
  display: flex;
  gap: 12px;
  padding-top: 42px;
}

/* The headband. */
.headset::before {
  content: '';
  position: absolute;
  inset: 0 6px auto;
  height: 42px;
  border: 7px solid var(--line);
  border-bottom: 0;
  border-radius: 44px 44px 0 0;
}

.headset > div {
  position: relative;
  display: grid;
  gap: 4px;
  padding: 4px 3px;
  border-radius: 18px;
}

.headset .cap,
.thumbButtons .cap {
  width: 27px;
  height: 28px;
  border-radius: 14px;
}

.mouse {
  display: grid;
  gap: 10px;
  justify-items: center;
  padding: 2px 2px 18px;
  border-radius: 32px 32px 40px 40px;
}

.mainButtons,
.thumbButtons {
  display: flex;
}

.thumbButtons {
  gap: 3px;
}

.mainButtons .cap {
  width: 25px;
  height: 52px;
  border-radius: 4px;
}

.mainButtons .cap:first-child {
  border-top-left-radius: 28px;
}

.mainButtons .cap:last-child {
  border-top-right-radius: 28px;
}

.sensor {
  display: grid;
  grid-template: 27px 46px 27px / 27px 46px 27px;
  border-radius: 50%;
}

.sensor > * {
  display: grid;
  place-items: center;
}

.sensor button:hover {
  color: var(--accent);
}

.sensor button:active {
  scale: 0.8;
}

.sensorPad {
  grid-area: 2 / 2;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: inset 0 1px 3px rgb(0 0 0 / 25%);
  color: var(--accent);
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.keyboard {
  display: flex;
  gap: 4px;
  width: 100%;
  padding: 6px;
  border-radius: 14px;
}

.keyboard .cap {
  flex: 1 1 auto;
  min-width: 24px;
  height: 36px;
}

.modeDetails {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  min-height: 40px;
}

.modeDetails button {
  flex: none;
  touch-action: none;
}
