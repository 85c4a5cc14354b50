import { type RouteProp, useRoute } from 'expo-router/react-navigation';

/** `useLocalSearchParams` decodes a second time, which changes an imported id that contains "%20". */
export function useRouteParams<Params extends object>(): Params {
  return useRoute<RouteProp<Record<string, object>>>().params as Params;
}
