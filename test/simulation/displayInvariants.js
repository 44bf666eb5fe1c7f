import assert from 'node:assert/strict';

/** Lists the accepted, unsent and rejected confirms that `service` shows. */
function listShownRecords({ confirmations, rejections }) {
  return [
    ...confirmations,
    ...rejections
      .filter(({ type }) => type === 'confirm')
      .map(({ id, createdAt, payload }) => ({ ...payload, id, confirmedAt: createdAt })),
  ];
}

function assertGreenRecordsShown(journalEntries, service, records) {
  for (const { op, isGreen, isLossConfirmed } of journalEntries) {
    if (!isGreen || isLossConfirmed) continue;
    if (op.type !== 'confirm' || op.payload.serviceId !== service.id) continue;
    assert.ok(
      records.some(({ id }) => id === op.id),
      `Confirm ${op.id} showed green, but service ${service.id} no longer shows it`,
    );
  }
}

// Undoing a student's latest record makes the student pending even if earlier records exist.
function isExplainedByUndo(journal, recordId, records) {
  const shownRecord = records.find(({ id }) => id === recordId);
  if (!shownRecord) return false;
  return records.some(
    ({ id, studentId, confirmedAt }) =>
      studentId === shownRecord.studentId &&
      confirmedAt >= shownRecord.confirmedAt &&
      journal.isUndone(id),
  );
}

/** Returns `checkDisplay(owner, state)`, to be called with every state that a phone publishes. */
export function createDisplayChecker(journal, markReached) {
  const lastRecordIdsByRow = new Map();

  function checkRosterEntry(rowKey, { status, confirmation, rejection }, records) {
    const lastRecordId = lastRecordIdsByRow.get(rowKey);
    lastRecordIdsByRow.set(rowKey, (confirmation ?? rejection)?.id);
    if (status !== 'pending' || !lastRecordId) return;
    if (journal.getEntry(lastRecordId)?.isLossConfirmed) return;
    assert.ok(
      isExplainedByUndo(journal, lastRecordId, records),
      `Row ${rowKey} went from record ${lastRecordId} to pending with no undo or rejection`,
    );
    markReached('student pending after an undo');
  }

  return function checkDisplay(owner, state) {
    assert.equal(state.unreadableOpCount, 0, `${owner} reports unreadable ops`);
    assert.equal(state.isSnapshotUnreadable, false, `${owner} reports an unreadable snapshot`);
    const journalEntries = journal.listOwnerEntries(owner);
    for (const service of state.services) {
      const records = listShownRecords(service);
      for (const entry of service.roster) {
        checkRosterEntry(`${owner}/${service.id}/${entry.studentId}`, entry, records);
      }
      assertGreenRecordsShown(journalEntries, service, records);
      assertOneActiveConfirmation(service.confirmations);
    }
  };
}

export function assertOneActiveConfirmation(confirmations) {
  const keys = confirmations
    .filter(({ voided }) => !voided)
    .map(({ serviceId, studentId }) => `${serviceId}/${studentId}`);
  const duplicateKey = keys.find((key, index) => keys.indexOf(key) !== index);
  assert.equal(duplicateKey, undefined, `${duplicateKey} has several active confirmations`);
}
