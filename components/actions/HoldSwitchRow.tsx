import type { ComponentProps } from 'react';

import { useDraft } from '../../hooks/useDraft';
import { findUnholdableCause } from '../../services/macros/unholdableTrigger';
import { Banner, SwitchRow } from '../ui';

/** A switch that needs a held trigger. With any other, it says why and can only be turned off. */
export function HoldSwitchRow(props: ComponentProps<typeof SwitchRow>) {
  const cause = useDraft((draft) => findUnholdableCause(draft.trigger));
  if (!cause) return <SwitchRow {...props} />;
  if (props.value) return <SwitchRow {...props} subtitle={cause} />;
  return <Banner tone="neutral" title={`“${props.label}” isn't available`} message={cause} />;
}
