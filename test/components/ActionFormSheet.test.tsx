import { screen } from '@testing-library/react-native';

import { ActionFormSheet } from '../../components/actions/ActionFormSheet';
import { DraftProvider } from '../../contexts/DraftContext';
import { ScreenshotProvider } from '../../contexts/ScreenshotContext';
import { ACTION_DEFINITIONS } from '../../services/actions/registry';
import { buildAction, buildKeyMap } from '../support/builders';
import { getSampleParams } from '../support/sampleActions';
import { requireCleanConsole } from './support/cleanConsole';
import { renderScreen } from './support/renderScreen';
import { reportLayouts } from './support/reportLayouts';

const definitionsByFieldKind = new Map(
  ACTION_DEFINITIONS.flatMap((definition) =>
    definition.fields.filter(({ isVisible }) => !isVisible).map(({ kind }) => [kind, definition]),
  ),
);

requireCleanConsole();

test.each([...definitionsByFieldKind])('a form with a %s field renders', async (_, definition) => {
  const action = buildAction(definition.type, getSampleParams(definition.type));
  await renderScreen(
    <DraftProvider initialDraft={buildKeyMap()}>
      <ScreenshotProvider>
        <ActionFormSheet action={action} submitLabel="Done" />
      </ScreenshotProvider>
    </DraftProvider>,
  );
  await reportLayouts();
  expect(screen.getByRole('heading', { name: definition.label })).toBeOnTheScreen();
});
