import type { InputService } from '../../../services/input/InputService';
import { SHORTCUT_PROVIDERS, SOUNDS } from '../phone/content';
import type { PhoneState } from '../phone/phoneState';
import { isAppInstalled, listEnabledKeyboards } from '../phone/selectors';
import type { SimulatedPhone } from '../phone/SimulatedPhone';

/** Each function returns an image URI. */
export type ImageSource = {
  drawAppIcon(packageName: string): string;
  drawScreenshot(state: PhoneState): Promise<string>;
};

/** The calls that list what is installed on the phone. */
export function createCatalogueCalls(phone: SimulatedPhone, images: ImageSource) {
  return {
    listApps: async () => phone.state.installedApps.map((app) => ({ ...app })),
    getAppIcon: async (packageName) =>
      isAppInstalled(phone.state, packageName) ? images.drawAppIcon(packageName) : null,
    listKeyboards: async () => listEnabledKeyboards(phone.state),
    listSounds: async () => [...SOUNDS],
    listShortcutProviders: async () =>
      SHORTCUT_PROVIDERS.map(({ id, label, packageName }) => ({ id, label, packageName })),
    async createAppShortcut(providerId) {
      const provider = SHORTCUT_PROVIDERS.find(({ id }) => id === providerId);
      if (!provider) return null;
      const { packageName, shortcutLabel } = provider;
      const uri = `intent:#Intent;action=android.intent.action.VIEW;package=${packageName};end`;
      return { uri, label: shortcutLabel, packageName };
    },
  } satisfies Partial<InputService>;
}
