:root {
  color-scheme: light dark;
  --phone-body: #1b1a18;
  --phone-rim: #5b554c;
  --torch: #ffc94d;
}

body {
  margin: 0;
  background: var(--background);
}

.simulator {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  color: var(--ink);
  font: 15px var(--font-regular);
}

/* The layer keeps these resets below react-native-web's own rules inside Knurl. */
@layer reset {
  .simulator * {
    box-sizing: border-box;
  }

  .simulator :is(h1, h2, h3, p, ul, ol, dl, dd, fieldset, legend) {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
    font: inherit;
    list-style: none;
  }

  .simulator button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
    user-select: none;
  }

  .simulator svg {
    flex-shrink: 0;
  }
}

/* react-native-web appends each Modal to the body. On a phone it is a window over Knurl's own. */
body > div:not(#root):has([aria-modal]) {
  position: absolute;
  z-index: 1;
  inset: anchor(--phone-screen top) anchor(--phone-screen right) anchor(--phone-screen bottom)
    anchor(--phone-screen left);
  overflow: clip;
  border-radius: 34px;
  contain: strict;
  user-select: none;
  visibility: var(--modal-visibility);
}

/* A browser scrolls a hidden overflow to reveal a focused child, which would displace a sheet. */
[aria-modal] :is([style*='overflow: hidden'], [style*='overflow-y: hidden']) {
  overflow: clip !important;
}

/* Stands in for Android's ripple. */
:is([data-testid='knurl-app'], [aria-modal]) :is(button, [aria-checked], [role='tab']):active {
  filter: opacity(0.7);
}

/* Attributes, because a :has() on an ancestor of Knurl searches the page whenever it adds a node. */
body[data-knurl-visible='false'] {
  --modal-visibility: hidden;
}

@media (width >= 900px) {
  .simulator[data-landscape='false'] {
    --panel-overflow: auto;
    grid-template: 100dvh / minmax(max-content, 1fr) minmax(0, min(round(64vw, 2px), 1080px));
  }
}

@media (width >= 1260px) {
  .simulator[data-landscape='true'] {
    --panel-overflow: auto;
    grid-template: 100dvh / max-content minmax(0, 1fr);
  }
}
