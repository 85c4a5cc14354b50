// A modal confines the focus of Knurl's window only. react-native-web's trap listens on the document,
// and would also take the focus from the panel and from other apps.
window.addEventListener(
  'focus',
  (event) => {
    const { target } = event;
    if (!(target instanceof Element) || target.closest('[data-testid="knurl-app"]')) return;
    if (target.closest('.simulator')) event.stopPropagation();
  },
  { capture: true },
);
