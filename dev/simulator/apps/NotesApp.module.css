.field {
  flex: 1;
  min-height: 30px;
  padding: 0;
  border: 0;
  outline: none;
  background: linear-gradient(transparent 29px, var(--line) 29px) 0 0 / 100% 30px local;
  caret-color: var(--accent);
  color: inherit;
  font: 16px / 30px var(--font-regular);
  resize: none;
}

.field::placeholder {
  color: var(--muted);
}

.keyboard {
  display: grid;
  gap: 6px;
  margin: 0 -20px -40px;
  padding: 8px 4px 40px;
  background: var(--sunken);
}

.keyboard div {
  display: flex;
  gap: 4px;
  justify-content: center;
}

.keyboard span {
  flex: 0 1 9%;
  border-radius: 7px;
  background: var(--surface);
  line-height: 40px;
  text-align: center;
  cursor: pointer;
  user-select: none;
}

.keyboard span:active {
  background: var(--line);
}

.keyboard :is([data-key='DEL'], [data-key='ENTER']) {
  flex-basis: 17%;
}

.keyboard [data-key='SPACE'] {
  flex-basis: 50%;
}

[data-landscape='true'] .keyboard {
  margin: 0 -44px -36px;
  padding: 6px 44px 34px;
}

[data-landscape='true'] .keyboard span {
  line-height: 28px;
}
