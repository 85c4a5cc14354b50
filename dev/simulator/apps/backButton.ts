import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { phone } from '../standIn';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Newest first, the order in which Android asks them. */
let backListeners: BackListener[] = [];

// react-native-web has no Back button, and its BackHandler only logs an error.
BackHandler.addEventListener = (_eventName, listener) => {
  backListeners = [listener, ...backListeners];
  return {
    remove() {
      backListeners = backListeners.filter((otherListener) => otherListener !== listener);
    },
  };
};

/** Offers Back to the top modal, to the listeners and to the navigator, and else leaves the app. */
function handleBack(): void {
  if (document.querySelector('[aria-modal]')) {
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    return;
  }
  const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
  if (backListeners.some((listener) => listener(event))) return;
  if (router.canGoBack()) router.back();
  else phone.pressNavigationButton('HOME');
}

// Deferred, because the effect is raised while the phone's state is being changed.
phone.effects.store.subscribe(({ appBack }, previousEffects) => {
  if (appBack !== previousEffects.appBack) setTimeout(handleBack);
});
