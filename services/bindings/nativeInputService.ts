import { requireNativeModule } from 'expo';

import type { InputService } from '../input/InputService';

/** Structured arguments cross the bridge as JSON, so that Kotlin has one decoder for each. */
type JsonCalls = {
  showOverlay(layoutJson: string): Promise<void>;
  runAction(actionJson: string, keyMapId: string): Promise<void>;
  runMacro(macroJson: string, keyMapId: string): Promise<void>;
};

type InputServiceModule = Omit<InputService, keyof JsonCalls> & JsonCalls;

const nativeModule = requireNativeModule<InputServiceModule>('InputService');

export const nativeInputService: InputService = {
  getState: () => nativeModule.getState(),
  openSettings: (page) => nativeModule.openSettings(page),
  setKeyMaps: (json) => nativeModule.setKeyMaps(json),
  setPaused: (isPaused) => nativeModule.setPaused(isPaused),
  startRecord: (durationMs) => nativeModule.startRecord(durationMs),
  stopRecord: () => nativeModule.stopRecord(),
  showOverlay: (layout) => nativeModule.showOverlay(JSON.stringify(layout)),
  hideOverlay: () => nativeModule.hideOverlay(),
  runAction: (action, keyMapId) => nativeModule.runAction(JSON.stringify(action), keyMapId),
  runMacro: (macro, keyMapId) => nativeModule.runMacro(JSON.stringify(macro), keyMapId),
  stopMacros: () => nativeModule.stopMacros(),
  readLog: () => nativeModule.readLog(),
  clearLog: () => nativeModule.clearLog(),
  readJournal: () => nativeModule.readJournal(),
  acknowledgeJournal: (sequence) => nativeModule.acknowledgeJournal(sequence),
  listApps: () => nativeModule.listApps(),
  getAppIcon: (packageName) => nativeModule.getAppIcon(packageName),
  listKeyboards: () => nativeModule.listKeyboards(),
  listSounds: () => nativeModule.listSounds(),
  listShortcutProviders: () => nativeModule.listShortcutProviders(),
  createAppShortcut: (providerId) => nativeModule.createAppShortcut(providerId),
  captureScreenshot: (delayMs) => nativeModule.captureScreenshot(delayMs),
  setSideKeyEnabled: (isEnabled) => nativeModule.setSideKeyEnabled(isEnabled),
  setMouseCapture: (isEnabled) => nativeModule.setMouseCapture(isEnabled),
  confirmMouseCapture: () => nativeModule.confirmMouseCapture(),
  addListener: (eventName, listener) => nativeModule.addListener(eventName, listener),
};
