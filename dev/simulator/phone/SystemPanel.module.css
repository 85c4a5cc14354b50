.panel {
  background: #151412;
  color: #f3efe8;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 8px;
  margin-bottom: 8px;
}

.tiles button {
  height: 54px;
  border-radius: 20px;
  background: #2d2a26;
  font: 14px var(--font-semiBold);
}

.tiles button[aria-pressed='true'] {
  background: #ff9459;
  color: #2a1204;
}

.notification {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 14px;
  border-radius: 20px;
  background: #2d2a26;
  font-size: 14px;
}

.notification p {
  display: grid;
  flex: 1;
  gap: 2px;
  overflow-wrap: anywhere;
}

.notification :is(span, button) {
  font-family: var(--font-semiBold);
}

.notification button {
  padding: 10px 6px;
  color: #ff9459;
}
