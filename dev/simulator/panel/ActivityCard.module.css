.readouts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(72px, 1fr));
  gap: 6px;
}

.readouts div {
  display: grid;
  gap: 2px;
  padding: 8px 0 8px 10px;
  border-radius: 12px;
  background: var(--background);
}

.readouts dt {
  display: flex;
  gap: 4px;
  align-items: center;
  color: var(--muted);
  font-size: 12px;
}

.readouts dd {
  font: 14px var(--font-mono);
}

.readouts [data-active='true'] {
  background: var(--accent);
}

.readouts [data-active='true'] :is(dt, dd) {
  color: var(--onAccent);
}

.feed {
  flex: 1;
  min-height: 108px;
  overflow-y: auto;
  contain: size;
  font-size: 13.5px;
  line-height: 19px;
  scrollbar-width: thin;
}

.line {
  display: flex;
  gap: 8px;
  padding: 4px 2px;
  color: var(--muted);
  overflow-wrap: anywhere;
}

.line:first-child {
  color: var(--ink);
  font-family: var(--font-semiBold);
}

.line svg {
  margin-top: 2px;
}

.line[data-kind='ACTION'] svg {
  color: var(--accent);
}

.line[data-kind='FAILURE'] {
  color: var(--danger);
}

.line span {
  flex: none;
  margin-left: auto;
  font: 12px / 19px var(--font-mono);
}

.empty {
  align-content: center;
  max-width: 290px;
  height: 100%;
  margin: auto;
  color: var(--muted);
  text-align: center;
}

.clear {
  min-height: 24px;
  color: var(--accent);
  font: 13px var(--font-semiBold);
}
