.stage {
  --key-depth: 36px;
  --side-margin: 56px;
  position: relative;
  display: grid;
  place-items: center;
  padding: 12px max(var(--side-margin), var(--key-depth)) 12px var(--side-margin);
  background:
    radial-gradient(var(--line) 1px, transparent 1.5px) center / 20px 20px,
    color-mix(in srgb, var(--sunken) 70%, var(--background));
}

.torchLight {
  position: absolute;
  inset: 0;
  background:
    radial-gradient(ellipse 60% 34% at 50% 12%, #fffbe8 45%, transparent),
    linear-gradient(
      var(--torch),
      color-mix(in srgb, var(--torch) 35%, transparent) 45%,
      transparent 95%
    );
  opacity: var(--torch-strength);
  pointer-events: none;
  transition: opacity 160ms;
}

/* No ancestor of the screen may form a stacking context: its system layers must cover modals. */
.body {
  position: relative;
  padding: 9px;
  border-radius: 43px;
  background: var(--phone-body);
  box-shadow:
    inset 0 0 0 1.5px var(--phone-rim),
    0 24px 48px -16px rgb(40 24 8 / 45%);
}

.keys {
  position: absolute;
  top: 96px;
  left: 100%;
  display: flex;
  gap: 6px;
  writing-mode: vertical-lr;
}

.key {
  --ridge-angle: 0deg;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  inline-size: 72px;
  block-size: calc(var(--key-depth) - 3px);
  color: var(--ink);
  font: 12px var(--font-mono);
  touch-action: none;
}

.key::before {
  content: '';
  inline-size: 100%;
  block-size: 8px;
  border-radius: 0 5px 5px 0;
  background:
    repeating-linear-gradient(var(--ridge-angle), transparent 0 3px, rgb(0 0 0 / 28%) 3px 4px),
    var(--key-color, var(--phone-rim));
}

.key span {
  padding-block: 2px;
  padding-inline: 7px;
  border-radius: 7px;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--line);
}

.rotate {
  position: absolute;
  top: calc(100% - 96px);
  left: calc(100% + 4px);
  display: flex;
  padding: 7px;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--line);
}

.rotate:hover,
.key:hover span,
.key[aria-pressed='true'] span {
  color: var(--accent);
}

.key:last-child {
  --key-color: #d8561d;
  inline-size: 56px;
  margin-inline-start: 28px;
}

.key:hover,
.key[aria-pressed='true'] {
  --key-color: var(--accent);
}

.key[data-held='true']::before {
  block-size: 3px;
}

.body[data-landscape='true'] {
  margin-block: var(--key-depth);
}

.body[data-landscape='true'] .rotate {
  inset: auto 64px calc(100% + 6px) auto;
}

.body[data-landscape='true'] .keys {
  inset: auto auto 100% 56px;
  writing-mode: horizontal-tb;
}

.body[data-landscape='true'] .key {
  --ridge-angle: 90deg;
  flex-direction: column-reverse;
}

.body[data-landscape='true'] .key::before {
  border-radius: 5px 5px 0 0;
}

.vibration {
  position: absolute;
  inset: -7px;
  border: 5px double var(--accent);
  border-radius: 50px;
  opacity: 0;
  pointer-events: none;
  animation: fadeOut 500ms;
}

@keyframes fadeOut {
  from {
    opacity: 1;
  }
}

@media (width < 520px) {
  .stage {
    --side-margin: 2px;
  }
}
