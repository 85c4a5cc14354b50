.wallpaper {
  background:
    repeating-radial-gradient(
      circle at 110% 30%,
      transparent 0 21px,
      rgb(255 190 140 / 9%) 21px 23px
    ),
    radial-gradient(circle at 110% 30%, #c9531a, #6e260c 42%, #1f1512 85%);
  color: #fff;
}

.clock {
  display: grid;
  margin: 40px 8px auto;
}

.clock span {
  font: 64px / 1.1 var(--font-extraBold);
  letter-spacing: -2px;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(68px, 1fr));
  row-gap: 16px;
}

.grid button {
  display: grid;
  gap: 6px;
  justify-items: center;
  font: 12px var(--font-semiBold);
}

.grid img {
  width: 52px;
  height: 52px;
}

.grid button:active img {
  scale: 0.92;
}

.dock {
  margin: 8px -8px 0;
  padding: 14px 8px 12px;
  border-radius: 26px;
  background: rgb(255 255 255 / 10%);
}

[data-landscape='true'] .clock {
  margin-top: 0;
}

[data-landscape='true'] .clock span {
  font-size: 36px;
}

[data-landscape='true'] .grid {
  grid-template-columns: repeat(auto-fit, 64px);
  justify-content: center;
}

.unlock {
  display: flex;
  gap: 8px;
  align-items: center;
  margin: 0 auto 24px;
  padding: 14px 28px;
  border-radius: 26px;
  background: rgb(255 255 255 / 14%);
  font-family: var(--font-semiBold);
}
