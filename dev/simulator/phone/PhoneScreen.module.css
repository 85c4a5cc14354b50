.screen {
  --bar-color: var(--ink);
  position: relative;
  width: min(
    var(--display-width),
    100vw - 18px - var(--side-margin) - max(var(--side-margin), var(--key-depth))
  );
  height: min(var(--display-height), max(480px, 100dvh - 42px));
  overflow: clip;
  border-radius: 34px;
  background: var(--background);
  anchor-name: --phone-screen;
}

.screen[data-dark='true'] {
  --bar-color: #fff;
}

.apps,
.systemLayers,
.tint,
.screenOff {
  position: absolute;
  inset: 0;
}

.systemLayers {
  z-index: 2;
  pointer-events: none;
}

.systemLayers button {
  pointer-events: auto;
}

.tint {
  background: #000;
}

.screenOff {
  background: #050505;
  color: #8c867c;
}
