import { useRouter } from 'expo-router';

type InputSetupTopic = 'side-key' | 'keyboard' | 'headset' | 'mouse';

export function useOpenInputSetup(): (topic: InputSetupTopic) => void {
  const router = useRouter();
  return (topic) => router.navigate({ pathname: '/input-setup', params: { topic } });
}
