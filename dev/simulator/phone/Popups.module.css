.toast,
.volumePanel,
.callBanner {
  position: absolute;
  border-radius: 24px;
  background: #34302b;
  box-shadow: 0 6px 20px rgb(0 0 0 / 30%);
  color: #f3efe8;
}

.toast {
  inset: auto 24px 112px;
  width: fit-content;
  margin-inline: auto;
  padding: 11px 18px;
  font-size: 14px;
  line-height: 1.35;
  overflow-wrap: anywhere;
}

.volumePanel {
  top: 84px;
  right: 10px;
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 12px 7px;
  font: 13px var(--font-mono);
}

.volumeTrack {
  display: grid;
  align-items: end;
  width: 32px;
  height: 132px;
  overflow: clip;
  border-radius: 12px;
  background: #57514a;
}

.volumeTrack div {
  background: #ff9459;
}

.callBanner {
  inset: 38px 10px auto;
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 6px 6px 6px 18px;
  font-family: var(--font-semiBold);
}

.callBanner p {
  flex: 1;
}

.callBanner button {
  display: grid;
  place-items: center;
  width: 52px;
  height: 38px;
  border-radius: 19px;
  background: #c5352b;
}

.callBanner .answer {
  background: #1f8053;
}

.scrim {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: end;
  background: var(--scrim);
  pointer-events: auto;
}

.shareSheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-height: 90%;
  padding: 20px 16px 40px;
  border-radius: 26px 26px 0 0;
  background: var(--surface);
}

.shareSheet h2 {
  font: 19px var(--font-extraBold);
}

.shareSheet p {
  padding: 14px;
  overflow: auto;
  border-radius: 14px;
  background: var(--sunken);
  font-size: 14px;
  line-height: 1.45;
  white-space: pre-wrap;
}

.shareSheet button {
  min-height: 44px;
  color: var(--accent);
  font-family: var(--font-semiBold);
}
