// React Native defines these at run time, but its Jest preset does not.
Object.assign(globalThis, {
  requestIdleCallback: (callback) => setTimeout(callback),
  cancelIdleCallback: (callbackId) => clearTimeout(callbackId),
});
