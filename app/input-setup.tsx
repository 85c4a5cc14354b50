import { useLocalSearchParams } from 'expo-router';

import { InputSetupScreen } from '../components/inputSetup/InputSetupScreen';

export default function InputSetupRoute() {
  const { topic } = useLocalSearchParams<{ topic?: string }>();
  return <InputSetupScreen topicId={topic} />;
}
