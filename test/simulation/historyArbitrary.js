import fc from 'fast-check';
import { NETWORK_FAULT_NAMES } from './faultyNetwork.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

// Reduced modulo the number of candidates when the step runs, so every value selects something.
const index = fc.nat({ max: 11 });
const zeroOrOne = fc.nat({ max: 1 });

const writeSelection = {
  keyPattern: fc.constantFrom(/^/, /\/op\//, /\/verdict\//, /\/snapshot\//, /^[^/]+$/),
  skipCount: fc.nat({ max: 4 }),
  isApplied: fc.boolean(),
};

const clockOffsetMs = fc
  .tuple(fc.constantFrom(1, -1), fc.constantFrom(2000, 10 * MINUTE_MS, DAY_MS, 400 * DAY_MS))
  .map(([sign, magnitudeMs]) => sign * magnitudeMs);

/** Each entry is `[weight, parameters]`. The names are those of the functions in the step modules. */
const STEP_TYPES = {
  scanCard: [22, { studentIndex: index }],
  confirmStudent: [6, { studentIndex: index }],
  markAbsent: [10, { studentIndex: index }],
  undoRecord: [9, { studentIndex: index }],
  moveStop: [6, { stopOffset: fc.constantFrom(1, -1) }],
  endService: [3, {}],
  signIn: [5, { monitorIndex: zeroOrOne }],
  signOut: [3, { shouldConfirmLoss: fc.boolean() }],
  scanDuringFailingSignOut: [1, { studentIndex: index, isApplied: fc.boolean() }],
  enterForeground: [8, {}],
  disconnectNetwork: [4, {}],
  connectNetwork: [6, { isReported: fc.boolean() }],
  injectNetworkFault: [
    16,
    {
      faultName: fc.constantFrom(...NETWORK_FAULT_NAMES),
      pathPrefix: fc.constantFrom('/', '/ops', '/assignments'),
      skipCount: zeroOrOne,
      count: fc.integer({ min: 1, max: 4 }),
      delayMs: fc.constantFrom(300, 5000, 20_000, 90_000),
    },
  ],
  killAtWrite: [7, writeSelection],
  failWrites: [4, { ...writeSelection, count: fc.integer({ min: 1, max: 3 }) }],
  restartApp: [3, { isKeychainLocked: fc.boolean() }],
  jumpClock: [3, { offsetMs: clockOffsetMs }],
  expireSessions: [2, {}],
  disableAccount: [1, {}],
  cancelService: [1, {}],
  reassignService: [4, {}],
  removeRider: [2, { studentIndex: index, isReverted: fc.boolean() }],
  deactivateStudent: [1, { studentIndex: index, isReverted: fc.boolean() }],
};

// Short pauses start the next step while the previous one's writes and requests are in flight.
const pauseMs = fc.constantFrom(0, 3, 20, 100, 400, 1000, 2000, 6000, 35_000);

const stepArbitrary = fc.oneof(
  ...Object.entries(STEP_TYPES).map(([type, [weight, parameters]]) => ({
    weight,
    arbitrary: fc.record(
      {
        type: fc.constant(type),
        phoneIndex: zeroOrOne,
        serviceIndex: index,
        ...parameters,
        pauseMs,
      },
      { noNullPrototype: true },
    ),
  })),
);

export const historyArbitrary = fc.record(
  {
    // The later start crosses midnight, which moves the cached range.
    startTime: fc.constantFrom('07:00', '23:58'),
    secondPhoneMonitorIndex: zeroOrOne,
    // The durations of successive native calls, repeating.
    latenciesMs: fc.array(fc.constantFrom(0, 0, 1, 8, 40), { minLength: 1, maxLength: 7 }),
    steps: fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
  },
  { noNullPrototype: true },
);
