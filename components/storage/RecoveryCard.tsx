import { useState } from 'react';

import { useAppState } from '../../hooks/useAppState';
import { useToast } from '../../hooks/useToast';
import { endRecovery, recoverData } from '../../services/state/recoveryCommands';
import { Button, Card, Dialog, IconTile, Row, Text } from '../ui';

/** `contents` names what can be recovered, such as "3 key maps". */
export function RecoveryCard({ contents }: { contents: string }) {
  const appState = useAppState();
  const showToast = useToast();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function handleRecover() {
    const result = await recoverData(appState);
    if (result.ok) showToast({ title: `Recovered ${contents}` });
    else showToast({ title: "Couldn't recover your data", message: result.cause });
  }

  return (
    <Card>
      <Row>
        <IconTile icon="life-buoy" tone="warning" />
        <Text variant="label">Recover your data?</Text>
      </Row>
      <Text color="muted">
        {`Knurl couldn't read some of its saved data. Its last good copy holds ${contents}.`}
      </Text>
      <Row $wrap $gap="small" $justify="flex-end">
        <Button variant="text" label="Discard copy" onPress={() => setIsConfirmingDiscard(true)} />
        <Button variant="soft" label="Recover" onPress={handleRecover} />
      </Row>
      <Dialog
        isOpen={isConfirmingDiscard}
        title="Discard the copy?"
        message={`You won't be able to recover ${contents} afterwards.`}
        actions={[
          { label: 'Discard', variant: 'danger', onPress: () => void endRecovery(appState) },
        ]}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}
