/* A palette of its own, so that nobody takes these pages for Knurl's. */
.settings {
  --accent: #1f55b8;
  --onAccent: #fff;
  --surface: #dbe5fa;
  --line: #b4bfd6;
  --muted: #4d566a;
  --background: #f4f6fc;
  background: var(--background);
}

@media (prefers-color-scheme: dark) {
  .settings {
    --accent: #a9c5ff;
    --onAccent: #0b2557;
    --surface: #25304a;
    --line: #46516b;
    --muted: #aab3c8;
    --background: #11141b;
  }
}

.back {
  display: flex;
  gap: 10px;
  align-items: center;
  align-self: start;
  min-height: 44px;
  margin-bottom: 12px;
  color: var(--accent);
  font-family: var(--font-semiBold);
}

.title {
  margin: -10px 0 8px;
  font-size: 28px;
}

.note {
  color: var(--muted);
  line-height: 1.45;
}

.mainSwitch {
  padding: 12px 20px;
  border-radius: 26px;
  background: var(--surface);
  font-size: 18px;
}

.index button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 44px;
  font-size: 16px;
}

.index span {
  color: var(--muted);
}
