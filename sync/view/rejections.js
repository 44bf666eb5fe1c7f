/**
 * Combines the server's rejections with the log's, oldest first. Each result is
 * `{ id, type, createdAt, payload, reason, voided, labels }`; `labels` is empty for an op that
 * another phone recorded.
 */
export function mergeRejections(serverRejections, logEntries) {
  const rejectionsById = new Map();
  const labelsByOpId = new Map();
  const voidedIds = new Set();
  for (const { op, labels, status, reason } of logEntries) {
    labelsByOpId.set(op.id, labels);
    if (status === 'rejected') rejectionsById.set(op.id, { ...op, reason, voided: false });
    if (op.type === 'void') voidedIds.add(op.payload.confirmationId);
  }
  // The server's copy wins, because the server corrects a createdAt in the future.
  for (const rejection of serverRejections) rejectionsById.set(rejection.id, rejection);

  return [...rejectionsById.values()]
    .map((rejection) => ({
      ...rejection,
      voided: rejection.voided || voidedIds.has(rejection.id),
      labels: labelsByOpId.get(rejection.id) ?? {},
    }))
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}
