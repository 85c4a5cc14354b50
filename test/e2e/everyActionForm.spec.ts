import { ACTION_DEFINITIONS } from '../../services/actions/registry';
import { ACTION_CATEGORIES } from '../../services/actions/types';
import { buildKeyMap, buildLayout, TEST_CONTEXT } from '../support/builders';
import { buildFormParams, fillActionForm } from './support/actionForm';
import { getSheet, openActionsTab, pickAction } from './support/actions';
import { expectNothingClipped } from './support/clipping';
import { getButton, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

for (const category of ACTION_CATEGORIES) {
  test(`every ${category} action stores what is entered in its form`, async ({
    phone,
    app,
    page,
  }) => {
    test.slow();
    const definitions = ACTION_DEFINITIONS.filter((definition) => definition.category === category);
    const otherKeyMap = buildKeyMap({ id: 'other-key-map', name: 'Other', keys: ['VOLUME_UP'] });
    await openActionsTab(phone, [buildKeyMap(), otherKeyMap], {
      layouts: [buildLayout('layout', [])],
    });

    for (const definition of definitions) {
      await test.step(definition.type, async () => {
        await phone.setState({ apiLevel: definition.maxApi ?? TEST_CONTEXT.apiLevel });
        const form = await pickAction(page, definition.label);
        if (definition.fields.length > 0) {
          await fillActionForm(form, definition, buildFormParams(definition));
          await expectNothingClipped(page);
          await getButton(form, 'Add').click();
        }
        await expect(getSheet(page, 'Add action')).toBeHidden();
      });
    }

    const [{ actions }] = await saveKeyMap(app, phone);
    expect(actions.slice(1).map(({ type, params }) => ({ type, params }))).toEqual(
      definitions.map((definition) => ({
        type: definition.type,
        params: definition.paramsSchema.parse(buildFormParams(definition)),
      })),
    );
  });
}
