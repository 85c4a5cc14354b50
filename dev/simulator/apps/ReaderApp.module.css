.paper {
  background: color-mix(in srgb, var(--warningSoft) 45%, var(--background));
}

.bookTitle {
  color: var(--muted);
  font: 12px var(--font-semiBold);
  letter-spacing: 2px;
  text-align: center;
  text-transform: uppercase;
}

.page {
  flex: 1;
  padding: 12px 8px 0;
  overflow: hidden auto;
  font:
    18px / 1.65 Georgia,
    'Noto Serif',
    serif;
}

.page p + p {
  text-indent: 1.4em;
}

.page p:first-child::first-letter {
  margin-right: 8px;
  color: var(--accent);
  initial-letter: 2;
}

.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 13px var(--font-mono);
}

.footer button {
  display: flex;
  padding: 10px;
}

@media (prefers-reduced-motion: no-preference) {
  .page {
    animation: turnPage 160ms ease-out;
  }
}

@keyframes turnPage {
  from {
    opacity: 0;
    translate: 16px;
  }
}
