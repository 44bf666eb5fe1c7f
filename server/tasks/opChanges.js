/**
 * Reduces judged requests (`{ monitorId, deviceId, receivedAt, entries }`) to the rows to write.
 * A row that several ops change appears once, in its final state.
 */
export function collectOpChanges(judgedRequests) {
  const ledgerEntries = [];
  const servicesById = new Map();
  const newConfirmations = [];
  const voidedConfirmations = [];

  // The only change to an existing confirmation is that it becomes voided.
  function voidConfirmation({ serviceId, id }) {
    const unwritten = newConfirmations.findLast(
      (confirmation) => confirmation.id === id && confirmation.serviceId === serviceId,
    );
    if (unwritten) unwritten.voided = true;
    else voidedConfirmations.push({ serviceId, id });
  }

  for (const { monitorId, deviceId, receivedAt, entries } of judgedRequests) {
    for (const { op, reason, effects } of entries) {
      ledgerEntries.push({ monitorId, deviceId, receivedAt, reason, ...op });
      if (effects.service) servicesById.set(effects.service.id, effects.service);
      for (const confirmation of effects.confirmations) {
        const isNew = op.type === 'confirm' && confirmation.id === op.id;
        if (isNew) newConfirmations.push({ monitorId, ...confirmation });
        else voidConfirmation(confirmation);
      }
    }
  }
  const services = [...servicesById.values()];
  return { ledgerEntries, services, newConfirmations, voidedConfirmations };
}
