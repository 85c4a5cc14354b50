.pad {
  position: relative;
  width: 100%;
  max-width: 420px;
}

.pad svg {
  display: block;
  overflow: visible;
}

.pad button {
  position: absolute;
}

.pad .trigger {
  border-radius: 16px 16px 7px 7px;
}

.stick {
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--line);
  box-shadow: inset 0 2px 4px rgb(0 0 0 / 18%);
  cursor: grab;
  touch-action: none;
}

.stick span {
  width: 76%;
  aspect-ratio: 1;
  border-radius: 50%;
  background:
    radial-gradient(circle, #3b3732 52%, transparent 54%),
    repeating-conic-gradient(#211f1c 0 6deg, #5b554c 6deg 12deg);
  box-shadow: 0 3px 5px rgb(0 0 0 / 35%);
}
