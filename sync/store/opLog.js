const OP_PREFIX = 'op/';
const VERDICT_PREFIX = 'verdict/';

/**
 * Android gives AsyncStorage 6 MB. Accepted ops leave the log only after a snapshot is stored, so
 * the log must always leave room for two snapshots.
 */
export const MAX_LOG_ENTRIES = 5000;

/** Rejected ops are kept for their labels. The server's ledger holds all of them permanently. */
export const MAX_REJECTED_ENTRIES = 1000;

function formatName(prefix, sequence) {
  return `${prefix}${String(sequence).padStart(10, '0')}`;
}

function parseSequence(opName) {
  return Number(opName.slice(OP_PREFIX.length));
}

/** Returns the set of ids of the services that the ops of `entries` belong to. */
export function collectServiceIds(entries) {
  return new Set(entries.map(({ op }) => op.payload.serviceId));
}

function selectEntriesToKeep(entries) {
  const unsentEntries = entries.filter((entry) => entry.status === 'unsent');
  const rejectedEntries = entries.filter((entry) => entry.status === 'rejected');
  // A service with unsent ops keeps all its ops. If the server no longer lists it, the snapshot
  // holds only an older copy, which lacks the accepted ones.
  const keptServiceIds = collectServiceIds(unsentEntries);
  const keptIds = new Set(rejectedEntries.slice(-MAX_REJECTED_ENTRIES).map(({ op }) => op.id));
  // A void that names a kept rejection is what shows that rejection as undone.
  return entries.filter(
    ({ op: { id, payload } }) =>
      keptServiceIds.has(payload.serviceId) ||
      keptIds.has(id) ||
      keptIds.has(payload.confirmationId),
  );
}

/**
 * Loads the op log. Each op is one immutable record, and each reply's verdicts are another.
 * An entry is `{ sequence, op, labels, status, reason }`, where `status` is `unsent`, `accepted`
 * or `rejected`, and `labels` holds display names that are never sent.
 */
export async function loadOpLog(records) {
  const opNames = await records.listNames(OP_PREFIX);
  const verdictNames = await records.listNames(VERDICT_PREFIX);
  const storedOps = await records.readRecords(opNames);
  const storedVerdicts = await records.readRecords(verdictNames);

  const entriesByOpId = new Map();
  const unsentByOpId = new Map();
  // If a verdict record is unreadable, its ops are sent again and get the same verdicts.
  const verdictsByName = new Map(
    verdictNames.map((name, index) => [name, storedVerdicts[index] ?? []]),
  );
  const unwrittenVerdictNames = new Set();
  // Unreadable records keep their sequence numbers, so they are never overwritten.
  let lastSequence = opNames.length > 0 ? parseSequence(opNames[opNames.length - 1]) : 0;

  function addEntry(sequence, { op, labels }) {
    const entry = { sequence, op, labels, status: 'unsent', reason: null };
    entriesByOpId.set(op.id, entry);
    unsentByOpId.set(op.id, entry);
    return entry;
  }

  function applyVerdicts(verdicts) {
    for (const { id, reason } of verdicts) {
      if (!unsentByOpId.delete(id)) continue;
      const status = reason ? 'rejected' : 'accepted';
      entriesByOpId.set(id, { ...entriesByOpId.get(id), status, reason });
    }
  }

  // A failure is safe, because it only makes ops count as unsent after a restart.
  async function writeVerdicts() {
    for (const name of unwrittenVerdictNames) {
      try {
        if (verdictsByName.has(name)) await records.writeRecord(name, verdictsByName.get(name));
      } catch {
        return;
      }
      unwrittenVerdictNames.delete(name);
    }
  }

  storedOps.forEach((record, index) => record && addEntry(parseSequence(opNames[index]), record));
  for (const verdicts of verdictsByName.values()) applyVerdicts(verdicts);

  return {
    unreadableCount: storedOps.filter((record) => !record).length,
    isFull: () => entriesByOpId.size >= MAX_LOG_ENTRIES,
    listEntries: () => [...entriesByOpId.values()],
    listUnsentEntries: () => [...unsentByOpId.values()],

    /** Stores `op` durably and returns its entry. Calls must not overlap. */
    async appendOp(op, labels) {
      const name = formatName(OP_PREFIX, lastSequence + 1);
      try {
        await records.writeRecord(name, { op, labels });
      } catch (error) {
        // The monitor is told that nothing was saved, so the op must not appear after a restart.
        // If this removal fails too, the next op overwrites the record.
        await records.removeRecords([name]).catch(() => {});
        throw error;
      }
      lastSequence += 1;
      return addEntry(lastSequence, { op, labels });
    },

    /** Records one or more `{ id, reason }` verdicts for unsent ops and returns their entries. */
    async settleOps(verdicts) {
      const name = formatName(VERDICT_PREFIX, entriesByOpId.get(verdicts[0].id).sequence);
      verdictsByName.set(name, verdicts);
      unwrittenVerdictNames.add(name);
      await writeVerdicts();
      applyVerdicts(verdicts);
      return verdicts.map(({ id }) => entriesByOpId.get(id));
    },

    /**
     * Resolves to the number of ops removed. Call only after storing a snapshot that was requested
     * after the last `settleOps`.
     */
    async removeSettledOps() {
      const entries = [...entriesByOpId.values()];
      const keptIds = new Set(selectEntriesToKeep(entries).map(({ op }) => op.id));
      const obsoleteEntries = entries.filter(({ op }) => !keptIds.has(op.id));
      const obsoleteVerdictNames = [...verdictsByName]
        .filter(([, verdicts]) => !verdicts.some(({ id }) => keptIds.has(id)))
        .map(([name]) => name);

      // Oldest first: after an interruption, what remains still replays to the same state.
      await records.removeRecords([
        ...obsoleteEntries.map((entry) => formatName(OP_PREFIX, entry.sequence)),
        ...obsoleteVerdictNames,
      ]);
      for (const { op } of obsoleteEntries) entriesByOpId.delete(op.id);
      for (const name of obsoleteVerdictNames) verdictsByName.delete(name);
      await writeVerdicts();
      return obsoleteEntries.length;
    },
  };
}
