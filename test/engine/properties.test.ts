import fc from 'fast-check';

import { createScenarioArbitrary } from './support/arbitraries';
import { recordExchange } from './support/jvmParity';
import { ENGINE_PROPERTIES } from './support/properties';

test.each(Object.entries(ENGINE_PROPERTIES))('%s', (_, assertProperty) => {
  const property = fc.property(createScenarioArbitrary(1, 80), (scenario) =>
    assertProperty(scenario, recordExchange),
  );
  fc.assert(property, { seed: 20270104, numRuns: 100 });
});
