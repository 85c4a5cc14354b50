import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useGoBack } from '../../hooks/useGoBack';
import { useSettings } from '../../hooks/useSettings';
import { Button, Icon, IconTile, KeyCap, Row, Screen, Text } from '../ui';
import { CrashHelp } from './CrashHelp';
import { PermissionList } from './PermissionList';
import { RestrictedSettingHelp } from './RestrictedSettingHelp';

const SHORT_SCREEN_HEIGHT_DP = 700;

/** The welcome at first launch, and the service's status page afterwards. */
export function OnboardingScreen() {
  const { settings, updateSettings } = useSettings();
  const [isFirstLaunch] = useState(!settings.onboardingDone);
  const goBack = useGoBack();
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT_DP;

  function handleContinue() {
    updateSettings({ onboardingDone: true });
    goBack();
  }

  const status = (
    <>
      <Text color="muted">
        Knurl uses an accessibility service to notice key presses and run your macros. Nothing
        leaves this phone.
      </Text>
      <PermissionList />
      <CrashHelp />
      <RestrictedSettingHelp />
    </>
  );

  if (!isFirstLaunch) {
    return (
      <Screen title="Service status" onBack={goBack}>
        {status}
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label="Continue" onPress={handleContinue} />}>
      <Row aria-hidden $wrap $justify="center" style={{ paddingVertical: isShortScreen ? 12 : 56 }}>
        <KeyCap label="Vol -" detail="hold" size="large" />
        <Icon icon="arrow-right" color="muted" size={24} />
        <IconTile icon="flashlight" size={58} />
      </Row>
      <Text role="heading" variant="title">
        {'Give every button\na second job'}
      </Text>
      {status}
    </Screen>
  );
}
