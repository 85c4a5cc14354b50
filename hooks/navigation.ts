import { router } from 'expo-router';

import type { InputSetupTopic } from '../services/problems/problem';

export function openLayoutEditor(id: string): void {
  router.navigate({ pathname: '/layout/[id]', params: { id } });
}

export function openInputSetup(topic: InputSetupTopic): void {
  router.navigate({ pathname: '/input-setup', params: { topic } });
}
