import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { isLandscape } from '../services/common/screen';

/** Whether fixed rows should give up height to the content, as in landscape. */
export function useIsShortWindow(): boolean {
  return isLandscape(useSafeAreaFrame());
}
