import * as fc from "fast-check";

import { checkOperation } from "./checkOperation";
import { advanceClock } from "./clock";
import { labelFailure } from "./labelFailure";
import { createOperation, OPERATION_NAMES } from "./operations/createOperation";
import { seedDevice, TEXTS } from "./seedDevice";

const PARAMETERS = {
  numRuns: 1,
  // Shrinking would repeat hundreds of restarts per candidate, and a failure names its step.
  endOnFailure: true,
  includeErrorInReport: true,
  unbiased: true,
};

const sequence = fc.array(
  fc.record({
    operationName: fc.constantFrom(...OPERATION_NAMES),
    rowIndex: fc.nat(20),
    text: fc.constantFrom(...TEXTS),
  }),
  { minLength: 12, maxLength: 12 },
);

test.each([7, 8, 9])(
  "each operation of random sequence %d happens entirely or not at all",
  async (seed) => {
    const property = fc.asyncProperty(fc.boolean(), sequence, async (hasDraft, steps) => {
      let device = await seedDevice({ hasDraft });
      for (const [stepIndex, step] of steps.entries()) {
        const operation = await createOperation(device, step);
        if (!operation) continue;
        const label = `stepIndex=${stepIndex}: ${step.operationName}`;
        device = (await labelFailure(label, checkOperation(device, operation))).device;
        advanceClock();
      }
    });

    await fc.assert(property, { ...PARAMETERS, seed });
  },
);
