import { getActionDefinition } from '../../services/actions/registry';
import { applyBackup } from '../../services/backup/applyBackup';
import { serializeBackup } from '../../services/backup/writeBackup';
import { compileEngineConfig } from '../../services/input/compile';
import { EMPTY_APP_DATA } from '../../services/model/appData';
import { buildAction, buildAppData, buildKeyMap, TEST_CONTEXT } from '../support/builders';
import { readContents } from './support';

test("importing and compiling a backup validates an action's params once", () => {
  const keyMap = buildKeyMap({ actions: [buildAction('TAP', { x: 100, y: 200 })] });
  const text = serializeBackup(buildAppData([keyMap]), new Date());
  const parseTapParams = jest.spyOn(getActionDefinition('TAP').paramsSchema, 'safeParse');

  const { data } = applyBackup(EMPTY_APP_DATA, readContents(text).backup, 'MERGE');
  compileEngineConfig(data, TEST_CONTEXT);

  expect(parseTapParams).toHaveBeenCalledTimes(1);
});
