.space {
  align-items: center;
  background:
    radial-gradient(circle at 20% 30%, #fff 1px, transparent 1.5px) 0 0 / 97px 131px,
    radial-gradient(circle at 70% 60%, #b9adff 1px, transparent 1.5px) 0 0 / 61px 83px,
    radial-gradient(circle, #33246e, #0d0a22 75%);
  color: #fff;
}

.score {
  padding: 8px 16px;
  border-radius: 18px;
  background: #2b2358;
  color: #6fe3e1;
  font: 16px var(--font-mono);
}

.asteroid {
  flex: 1;
  min-height: 0;
}

.asteroid svg {
  width: 260px;
  max-height: 100%;
}

.asteroid:active svg {
  scale: 0.96;
}
