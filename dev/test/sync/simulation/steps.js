import { getErrorCode } from '@workmark/app/src/services/errors.js';
import { REJECTION_CODES } from '@workmark/domain';
import fc from 'fast-check';
import { scheduleKill } from '../../support/deviceActions.js';
import { ENVIRONMENT_ACTIONS } from './environmentActions.js';
import { USER_ACTIONS } from './userActions.js';

const STEP_COUNT = 100;
const ACTIONS = { ...USER_ACTIONS, ...ENVIRONMENT_ACTIONS };
// An action that is not listed has the weight 1.
const ACTION_WEIGHTS = {
  'photo.create': 4,
  'annotation.update': 4,
  'photo.move': 3,
  sync: 5,
  startSync: 3,
  syncWithLostResponses: 2,
  clearFaults: 8,
};

/** The rejections that a colleague's concurrent edit can cause. */
export const CONFLICT_CODES = [
  REJECTION_CODES.customerHasProjects,
  REJECTION_CODES.siteHasProjects,
  REJECTION_CODES.projectNotEmpty,
  REJECTION_CODES.siteCustomerMismatch,
];
const EXPECTED_ERROR_CODES = [...CONFLICT_CODES, REJECTION_CODES.forbidden, 'disk_full'];

class NoCandidateError extends Error {}

const stepArbitrary = fc.record(
  {
    deviceIndex: fc.nat({ max: 2 }),
    actionName: fc.oneof(
      ...Object.keys(ACTIONS).map((name) => ({ arbitrary: fc.constant(name), weight: ACTION_WEIGHTS[name] ?? 1 })),
    ),
    choices: fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)),
    // The app is killed at this start or end of a platform call, if the action lasts that long.
    crashEventIndex: fc.oneof({ arbitrary: fc.constant(Infinity), weight: 4 }, { arbitrary: fc.nat(20), weight: 1 }),
  },
  { noNullPrototype: true },
);

export const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

function createPicker(choices) {
  const remainingChoices = [...choices];
  return (items) => {
    if (items.length === 0) throw new NoCandidateError();
    return items[remainingChoices.shift() % items.length];
  };
}

async function runAction(actionName, context) {
  try {
    await ACTIONS[actionName](context);
  } catch (error) {
    const isExpected = error instanceof NoCandidateError || EXPECTED_ERROR_CODES.includes(getErrorCode(error));
    if (!isExpected) throw error;
  }
}

export async function runStep({ clients, clock, history }, { deviceIndex, actionName, choices, crashEventIndex }) {
  const { device, proxy } = clients[deviceIndex];
  let eventCount = 0;
  const hasCrashed = () => eventCount > crashEventIndex;
  const { killed, cancelKill } = scheduleKill(device.controls, () => {
    eventCount += 1;
    return hasCrashed();
  });

  await Promise.race([runAction(actionName, { device, proxy, clock, history, pick: createPicker(choices) }), killed]);
  cancelKill();
  // A device that crashed while launching has no services.
  const outbox = device.getServices() ? device.getState().outbox : [];
  for (const { id } of outbox) history.mutationIds.add(id);
  if (hasCrashed()) await device.restart();
}
