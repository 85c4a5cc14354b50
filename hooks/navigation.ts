import { router } from 'expo-router';

import type { EditorTab, InputSetupTopic } from '../services/problems/problem';

export function openKeyMapEditor(
  id: string,
  params: { tab?: EditorTab; idea?: string; button?: string } = {},
): void {
  router.navigate({ pathname: '/keymap/[id]', params: { id, ...params } });
}

export function openLayoutEditor(id: string): void {
  router.navigate({ pathname: '/layout/[id]', params: { id } });
}

export function openInputSetup(topic: InputSetupTopic): void {
  router.navigate({ pathname: '/input-setup', params: { topic } });
}
