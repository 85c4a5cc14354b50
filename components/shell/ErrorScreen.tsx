import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { SystemThemeProvider } from '../../contexts/ThemeContext';
import { Button, Card, EmptyState, Screen, Text } from '../ui';

/** Replaces the root layout, so it has its own theme provider. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <SystemThemeProvider>
      <Screen title="Knurl" footer={<Button label="Try again" onPress={retry} />}>
        <EmptyState
          icon="circle-alert"
          title="Something went wrong"
          message="This screen couldn't be shown. Your saved key maps are unchanged."
        />
        <Card>
          <Text variant="mono" color="muted" selectable>
            {error.message}
          </Text>
        </Card>
      </Screen>
    </SystemThemeProvider>
  );
}
