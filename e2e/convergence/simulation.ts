import { randomUUID } from 'node:crypto';
import { setImmediate as waitForPendingCallbacks } from 'node:timers/promises';

import { shareList } from '../support/api';
import { createDevice } from './device';
import { createFaultyNetwork } from './network';
import { createRandom } from './random';

const STEP_COUNT = 300;
const STEP_DURATION_MS = 10_000;
const MAX_CLOCK_SKEW_MS = 10 * 60 * 1000;
const FOOD_NAMES = ['Rice', 'Eggs', 'Leeks', 'Apples', 'Butter', 'Lentils'];

/**
 * Each user action writes through a device and records the tap in `expected`, a model with no
 * network in which taps apply in the order that they happened.
 */
const userActions = {
  addItem({ device, listId, random, expected }) {
    const name = random.pickElement(FOOD_NAMES);
    const [id] = device.writes.addItems(listId, [{ text: `2 ${name}` }]);
    const fields = { name, quantity: 2, purchased: false };
    expected.items.set(id, {
      fields,
      addedOn: device,
      deletedOn: new Set(),
      lastTappedOn: {},
      isDeleted: false,
    });
  },
  renameItem({ device, item, random, expected }) {
    const name = random.pickElement(FOOD_NAMES);
    device.writes.editItem(item, { name });
    expected.items.get(item.id).fields.name = name;
  },
  changeQuantity({ device, item, random, expected }) {
    const quantity = 1 + random.getInteger(20);
    device.writes.editItem(item, { quantity });
    expected.items.get(item.id).fields.quantity = quantity;
    expected.items.get(item.id).lastTappedOn.quantity = device;
  },
  togglePurchased({ device, item, expected }) {
    device.writes.setPurchased(item, !item.purchased);
    expected.items.get(item.id).fields.purchased = !item.purchased;
    expected.items.get(item.id).lastTappedOn.purchased = device;
  },
  deleteItem({ device, item, expected, undoableItems }) {
    device.writes.deleteItem(item);
    undoableItems.set(device, item);
    expected.items.get(item.id).isDeleted = true;
    expected.items.get(item.id).deletedOn.add(device);
  },
  undoDelete({ device, listId, expected, undoableItems }) {
    const item = undoableItems.get(device);
    if (item) {
      device.writes.restoreItems(listId, [item]);
      undoableItems.delete(device);
      Object.assign(expected.items.get(item.id), { isDeleted: false, wasRestored: true });
    }
  },
  renameList({ device, listId, random, expected }) {
    expected.name = `List ${random.getInteger(1000)}`;
    device.writes.renameList(listId, expected.name);
  },
};

function runUserAction(context) {
  const item = context.random.pickElement(context.device.getList(context.listId).items);
  const { addItem, togglePurchased } = userActions;
  const choices = item ? [addItem, togglePurchased, ...Object.values(userActions)] : [addItem];
  context.random.pickElement(choices)({ ...context, item });
}

/** Returns the steps to choose from, each repeated in proportion to its weight. */
function listWeightedSteps(network) {
  return [
    [20, runUserAction],
    [28, ({ random }) => network.deliverRequest(random)],
    [26, ({ random }) => network.deliverResponse(random)],
    [3, ({ random }) => network.dropRequest(random)],
    [3, ({ random }) => network.dropResponse(random)],
    [2, ({ random }) => network.delayRequestPastTimeout(random)],
    [4, ({ random }) => network.duplicateWrite(random)],
    [2, ({ device }) => device.restart()],
    [5, ({ device, listId }) => void device.sync.refreshList(listId)],
    [5, ({ device }) => void device.sync.flush().catch(() => {})],
  ].flatMap(([weight, step]) => Array(weight).fill(step));
}

/** Lists what `device` shows wrongly at this moment about its own taps. */
function findViolations(device, listId, expected) {
  const visibleIds = device.getList(listId).items.map((item) => item.id);
  const violations = [...expected.items].flatMap(([id, { addedOn, deletedOn, wasRestored }]) => {
    const rowCount = visibleIds.filter((visibleId) => visibleId === id).length;
    return [
      rowCount > 1 && `item ${id} is duplicated`,
      rowCount === 0 && addedOn === device && deletedOn.size === 0 && `item ${id} is lost`,
      rowCount === 1 && deletedOn.has(device) && !wasRestored && `item ${id} is restored`,
    ];
  });
  const revertedFields = device.getList(listId).items.flatMap((item) => {
    const { fields, lastTappedOn } = expected.items.get(item.id);
    return Object.keys(lastTappedOn)
      .filter((field) => lastTappedOn[field] === device && item[field] !== fields[field])
      .map((field) => `${field} of item ${item.id} is reverted`);
  });
  const { notices } = device.sync.store.getState();
  return [
    ...violations.filter(Boolean),
    ...revertedFields,
    ...notices.map(({ error }) => String(error)),
  ];
}

async function synchroniseWithoutFaults(devices, network, random) {
  devices.forEach((device) => void device.sync.synchronise());
  await waitForPendingCallbacks();
  while (!network.isIdle()) {
    await network.deliverRequest(random);
    network.deliverResponse(random);
    await waitForPendingCallbacks();
  }
}

/** Runs one scenario for three `accounts` on a new shared list, and returns the final states. */
export async function runSimulation(seed, accounts) {
  const random = createRandom(seed);
  // The simulated time stays in the past, where the server does not cap it.
  let time = Date.now() - 2 * STEP_COUNT * STEP_DURATION_MS;
  const network = createFaultyNetwork(() => time);
  const expected = { name: 'Weekly shop', items: new Map() };
  const listId = randomUUID();

  const [owner, ...partners] = accounts;
  const changedAt = new Date(time).toISOString();
  await owner.api.post('/lists', { id: listId, name: expected.name, changedAt });
  const devices = accounts.map((account) => {
    const skewMs = random.getInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS;
    return createDevice(account, { adapter: network.adapter, getTime: () => time + skewMs });
  });

  try {
    await Promise.all(partners.map((partner) => shareList(owner, listId, partner)));
    await Promise.all(devices.map((device) => device.restart()));
    await synchroniseWithoutFaults(devices, network, random);

    const steps = listWeightedSteps(network);
    const context = { listId, random, expected, undoableItems: new Map() };
    const violations = new Set();
    const recordViolations = () =>
      devices
        .flatMap((device) => findViolations(device, listId, expected))
        .forEach((violation) => violations.add(violation));
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      time += STEP_DURATION_MS;
      await random.pickElement(steps)({ ...context, device: random.pickElement(devices) });
      await waitForPendingCallbacks();
      recordViolations();
    }

    // The first round sends every queue; the second fetches what the other devices sent.
    await synchroniseWithoutFaults(devices, network, random);
    await synchroniseWithoutFaults(devices, network, random);
    recordViolations();
    return {
      expected,
      violations: [...violations],
      serverList: await owner.api.get(`/lists/${listId}`),
      deviceLists: devices.map((device) => device.getList(listId)),
      queuedWrites: devices.flatMap((device) => device.sync.store.getState().writes),
    };
  } finally {
    devices.forEach((device) => device.sync?.stop());
    await owner.api.delete(`/lists/${listId}`);
  }
}
