import { expect, test } from '@playwright/test';

import { createAccount } from '../support/api';
import { runSimulation } from './simulation';

const seedCount = Number(process.env.CONVERGENCE_SEED_COUNT ?? 10);

function getFieldsById(list) {
  return Object.fromEntries(
    list.items.map(({ id, name, quantity, purchased }) => [id, { name, quantity, purchased }]),
  );
}

function getExpectedFieldsById(expected) {
  return Object.fromEntries(
    [...expected.items]
      .filter(([, item]) => !item.isDeleted)
      .map(([id, item]) => [id, item.fields]),
  );
}

let accounts;

test.describe.configure({ mode: 'parallel' });

test.beforeAll(async () => {
  accounts = await Promise.all([createAccount(), createAccount(), createAccount()]);
});

for (let seed = 1; seed <= seedCount; seed++) {
  test(`three devices converge on the last taps over a faulty network, seed ${seed}`, async () => {
    const result = await runSimulation(seed, accounts);

    const { expected, serverList } = result;
    expect(result.violations).toEqual([]);
    expect(result.queuedWrites).toEqual([]);
    expect(serverList.name).toBe(expected.name);
    expect(getFieldsById(serverList)).toEqual(getExpectedFieldsById(expected));
    expect(result.deviceLists).toMatchObject([serverList, serverList, serverList]);
  });
}
