import { CAPTURE_DELAY_MS, useScreenshotSources } from '../../hooks/useScreenshotSources';
import { useIsServiceRunning } from '../../hooks/useServiceState';
import type { Screenshot } from '../../services/input/InputService';
import { ServiceOffBanner } from '../access/ServiceOffBanner';
import { Column, ListRow, Sheet, Text } from '../ui';

type ScreenshotSourceSheetProps = {
  hasScreenshot: boolean;
  /** Called with `undefined` to remove the screenshot. Followed by `onClose`. */
  onChange(screenshot: Screenshot | undefined): void;
  onClose(): void;
};

export function ScreenshotSourceSheet({
  hasScreenshot,
  onChange,
  onClose,
}: ScreenshotSourceSheetProps) {
  const isServiceRunning = useIsServiceRunning();

  function submitScreenshot(screenshot: Screenshot | undefined) {
    onChange(screenshot);
    onClose();
  }
  const { isPending, isCaptureSupported, pickScreenshot, captureScreenshot } =
    useScreenshotSources(submitScreenshot);

  return (
    <Sheet title="Use a screenshot" onClose={onClose}>
      <Column $gap="none">
        <ListRow
          icon="image"
          title="Choose a picture"
          subtitle="A screenshot that you already took"
          isDisabled={isPending}
          onPress={pickScreenshot}
        />
        <ListRow
          icon="scan"
          title="Capture another app"
          subtitle={
            isCaptureSupported
              ? `You get ${CAPTURE_DELAY_MS / 1000} seconds to open it, then Knurl comes back`
              : 'Needs Android 11 or later'
          }
          isDisabled={isPending || !isCaptureSupported || !isServiceRunning}
          onPress={captureScreenshot}
        />
        {hasScreenshot && (
          <ListRow
            icon="image-off"
            iconTone="neutral"
            title="Remove screenshot"
            onPress={() => submitScreenshot(undefined)}
          />
        )}
      </Column>
      {isCaptureSupported && !isServiceRunning && (
        <ServiceOffBanner message="Turn on the service to capture another app." />
      )}
      <Text variant="caption" color="muted">
        The picture is only a guide while you edit. It is never part of a key map or a backup.
      </Text>
    </Sheet>
  );
}
