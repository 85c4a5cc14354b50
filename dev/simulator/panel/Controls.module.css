.softButton,
.plainButton,
.dangerButton {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 40px;
  padding: 0 14px;
  border-radius: 12px;
  background: var(--sunken);
  font-family: var(--font-semiBold);
}

.softButton {
  background: var(--accentSoft);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--accent) 25%, transparent);
  color: var(--accent);
}

.dangerButton {
  background: var(--dangerSoft);
  color: var(--danger);
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 12px;
  background: var(--sunken);
  color: var(--muted);
  font: 13px var(--font-semiBold);
}

.segments button {
  flex: 1 1 auto;
  min-height: 28px;
  padding: 0 6px;
  border-radius: 9px;
}

.segments button:hover {
  color: var(--ink);
}

.segments button[aria-pressed='true'] {
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--line);
  color: var(--ink);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
}

.switches {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  column-gap: 4px;
  font-size: 12.5px;
}

.switches > button {
  flex-direction: row-reverse;
  gap: 6px;
  justify-content: start;
  min-height: 27px;
}

.switches span {
  font-size: 10px;
}

.chip,
.field {
  min-height: 28px;
  padding: 0 9px 0 7px;
  border: 1px solid var(--line);
  border-radius: 9px;
  font: 12.5px var(--font-semiBold);
}

.chip {
  display: flex;
  flex: 1 1 auto;
  justify-content: center;
  gap: 5px;
  align-items: center;
  color: var(--muted);
}

.chip:hover {
  border-color: currentColor;
}

.chip[aria-checked='true'] {
  border-color: transparent;
  background: var(--accentSoft);
  color: var(--accent);
}

.field {
  flex: 1 1 auto;
  padding: 0 2px 0 4px;
  background: var(--surface);
  color: var(--ink);
}

.hint {
  color: var(--muted);
  font-size: 13px;
  line-height: 1.35;
}

:is(.softButton, .plainButton, .dangerButton, .chip):active {
  scale: 0.97;
}

.softButton:disabled {
  cursor: default;
  opacity: 0.55;
}
