/**
 * Creates the simulation's own record of what monitors did, against which the invariants are
 * checked. An `owner` identifies one monitor on one phone.
 */
export function createActionJournal() {
  const entriesByOpId = new Map();
  const judgedOpIds = new Set();
  const undoAttempts = new Set();

  const listEntries = () => [...entriesByOpId.values()];
  const listOwnerEntries = (owner) => listEntries().filter((entry) => entry.owner === owner);

  return {
    /** The ids of the ops for which the server has issued a verdict. */
    judgedOpIds,
    listEntries,
    listOwnerEntries,
    getEntry: (opId) => entriesByOpId.get(opId),

    addGreenOp(owner, op, { monitorId, deviceId }) {
      entriesByOpId.set(op.id, { id: op.id, owner, isGreen: true, op, monitorId, deviceId });
    },

    /** Records an op that did not show green but may have been stored. */
    addIndeterminateOp(owner, id) {
      if (!entriesByOpId.has(id)) entriesByOpId.set(id, { id, owner, isGreen: false });
    },

    /** Exempts the owner's ops that the server has not judged. Returns their entries. */
    confirmLoss(owner) {
      const entries = listOwnerEntries(owner).filter(
        ({ id, isLossConfirmed }) => !isLossConfirmed && !judgedOpIds.has(id),
      );
      for (const entry of entries) entry.isLossConfirmed = true;
      return entries;
    },

    /** Records an undo as it starts. Returns the function that retracts it after a refusal. */
    addUndo(recordId) {
      const attempt = { recordId };
      undoAttempts.add(attempt);
      return () => undoAttempts.delete(attempt);
    },

    isUndone: (recordId) => [...undoAttempts].some((attempt) => attempt.recordId === recordId),
  };
}
