import { writeFileSync } from 'node:fs';

import { ACTIONS_DOC_PATH, renderActionsDoc } from './renderActionsDoc';

writeFileSync(ACTIONS_DOC_PATH, renderActionsDoc());
