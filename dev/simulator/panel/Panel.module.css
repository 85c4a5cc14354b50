.panel {
  display: flex;
  flex-direction: column;
  gap: 14px;
  justify-content: safe center;
  padding: 16px clamp(12px, 2vw, 28px);
  overflow-y: var(--panel-overflow, visible);
  font-size: 14px;
}

.header,
.headerActions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
}

.headerActions {
  gap: 8px;
}

.brand {
  flex: 1 0 auto;
}

.brand h1 {
  font: 24px / 1.15 var(--font-extraBold);
  letter-spacing: -0.4px;
}

.brand :is(span, p) {
  color: var(--muted);
  font-family: var(--font-regular);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(350px, 100%), 1fr));
  gap: 12px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.column > :first-child {
  flex-grow: 1;
}

.smallDevices {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.smallDevices > .card {
  flex: 1 1 auto;
  padding-inline: clamp(8px, 8% - 20px, 14px);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 12px 14px 14px;
  border-radius: 18px;
  background: var(--surface);
}

.cardHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 24px;
}

.cardHeader h2 {
  font: 15px var(--font-semiBold);
}
