.knurl,
.window {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

/* As on Android, only an input or a text that is marked selectable can be selected. */
.knurl {
  contain: strict;
  user-select: none;
}

/* As on Android, a covered screen keeps its layout, and its views report no size of zero. */
.knurl [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

.knurl[inert] {
  visibility: hidden;
  opacity: 0;
}

.window {
  gap: 12px;
  padding: 48px 20px 40px;
  overflow: hidden auto;
  scrollbar-width: none;
}

[data-landscape='true'] .window {
  padding: 40px 44px 36px;
}

.title {
  font: 26px var(--font-extraBold);
}

.splash {
  align-items: center;
  justify-content: center;
}

.splash p {
  color: var(--muted);
}
