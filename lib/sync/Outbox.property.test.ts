import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { KIB } from '@/constants/limits';
import { dropConnection, respondWithError } from '@/testing/FakeServer';
import { advanceTime, TestPhone } from '@/testing/TestPhone';

const FAULTS = {
  none: (forward) => forward(),
  lostRequest: () => dropConnection(),
  lostResponse: (forward) => forward().then(dropConnection),
  serverError: () => respondWithError(500, 'internal_error'),
  slowResponse: (forward) =>
    forward().then((response) => new Promise((resolve) => setTimeout(resolve, 3000, response))),
};

const faults = fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 60, size: 'max' });
const steps = fc.array(
  fc.oneof(
    fc.record({ captureBytes: fc.integer({ min: 1, max: 1200 * KIB }) }),
    fc.record({ waitMs: fc.integer({ min: 0, max: 40_000 }) }),
    fc.constant({ isRestart: true }),
  ),
  { minLength: 3, maxLength: 12 },
);

it('stores each capture once and byte-identical, whatever the faults and restarts', async () => {
  const property = fc.asyncProperty(steps, faults, async (stepList, faultList) => {
    await AsyncStorage.clear();
    const phone = await TestPhone.start();
    const remainingFaults = [...faultList];
    phone.server.intercept = async (_request, forward) =>
      FAULTS[remainingFaults.shift() ?? 'none'](forward);
    const captures = new Map<string, Buffer>();

    for (const [index, step] of stepList.entries()) {
      if ('isRestart' in step) await phone.restart();
      if ('waitMs' in step) await advanceTime(step.waitMs);
      if ('captureBytes' in step) {
        const bytes = Buffer.alloc(step.captureBytes, `capture ${index} has this pattern`);
        captures.set(await phone.addPhoto({ bytes }), bytes);
      }
    }
    phone.server.setReachable(true);
    await advanceTime(5000);
    await phone.workspace.outbox.retryEntries(phone.outboxEntries.map(({ id }) => id));
    await advanceTime(10_000);

    expect(phone.outboxEntries).toEqual([]);
    expect(phone.server.assets.size).toBe(captures.size);
    for (const [assetId, bytes] of captures) {
      expect(phone.server.files.get(assetId).equals(bytes)).toBe(true);
    }
    phone.workspace.stop();
  });

  await fc.assert(property, { seed: 2027, numRuns: 40 });
});
