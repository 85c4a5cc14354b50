import type { CompiledButton, EngineConfig } from '../../../services/input/engineConfig';
import { kotlinFacade } from '../engine/kotlinFacade';
import type { PhoneState } from '../phone/phoneState';
import type { RuntimeState } from './ServiceProcess';

/** Returns the floating buttons that the service draws. Those of a preview trigger nothing. */
export function getOverlayContent(
  state: PhoneState,
  { status, preview }: RuntimeState,
  config: EngineConfig | undefined,
): { buttons: CompiledButton[]; isPreview: boolean } {
  const visibleIds = new Set(status?.visibleButtonIds);
  const allButtons = config?.layouts.flatMap(({ buttons }) => buttons) ?? [];
  const liveButtons = allButtons.filter(({ id }) => visibleIds.has(id));
  const { buttonIds, isPreview } = kotlinFacade.selectOverlayContent(
    JSON.stringify({ id: 'live', buttons: liveButtons }),
    preview && JSON.stringify(preview),
    state.isScreenOn,
    state.isLocked,
    state.accesses.includes('OVERLAY'),
  );
  const candidates = isPreview && preview ? preview.buttons : liveButtons;
  return { buttons: candidates.filter(({ id }) => buttonIds.includes(id)), isPreview };
}
