.row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 2.4em;
  text-align: left;
}

.row:disabled {
  cursor: default;
  opacity: 0.5;
}

.compact {
  display: flex;
  align-items: center;
  min-height: 24px;
  margin-left: 4px;
  font-size: 10px;
}

.track {
  flex: none;
  width: 2.6em;
  padding: 0.2em;
  border-radius: 1em;
  background: var(--line);
}

.track::before {
  content: '';
  display: block;
  width: 1.15em;
  height: 1.15em;
  border-radius: 50%;
  background: var(--muted);
}

[aria-checked='true'] > .track {
  background: var(--accent);
}

[aria-checked='true'] > .track::before {
  background: var(--onAccent);
  translate: 1.05em;
}

@media (prefers-reduced-motion: no-preference) {
  .track::before {
    transition: translate 120ms;
  }
}
