.background {
  background: linear-gradient(#3d1428, #140b10);
  color: #fff;
}

.player {
  display: flex;
  flex-wrap: wrap;
  gap: 28px;
  align-items: center;
  justify-content: center;
  margin: auto 8px;
}

.cover {
  width: min(272px, 36dvh);
  aspect-ratio: 1;
  border-radius: 22px;
  background:
    repeating-linear-gradient(#5a1640 0 7px, transparent 7px 14px) bottom / 100% 42% no-repeat,
    radial-gradient(circle at 50% 54%, #ffd27a 33%, transparent 33.4%),
    linear-gradient(#7b2260, #f0643c);
  box-shadow: 0 18px 40px rgb(0 0 0 / 40%);
}

.details {
  display: grid;
  flex: 1 1 240px;
  gap: 6px;
}

.details p {
  color: #d9c3ce;
}

.progress {
  margin-top: 16px;
  overflow: clip;
  border-radius: 3px;
  background: rgb(255 255 255 / 20%);
}

.progress div {
  height: 5px;
  background: #fff;
}

.times {
  display: flex;
  justify-content: space-between;
  font: 12px var(--font-mono);
}

.controls {
  display: flex;
  gap: 12px;
  justify-content: center;
  margin-top: 12px;
}

.controls button {
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  border-radius: 50%;
}

.play {
  background: #fff;
  color: #140b10;
}
