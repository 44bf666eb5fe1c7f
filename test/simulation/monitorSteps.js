import { selectItem } from './selectItem.js';

/**
 * Defines a step that needs a service in progress. Without one, the monitor does what is missing
 * instead: signs in, or starts a service.
 */
function defineServiceStep(runStep) {
  return (step, phone, world) => {
    const state = phone.device.account?.getState();
    if (!state) {
      phone.signIn(phone.getMonitor());
    } else if (state.activeService) {
      runStep({ ...step, service: state.activeService }, phone, world);
    } else {
      const scheduledServices = state.services.filter(({ status }) => status === 'scheduled');
      const service = selectItem(scheduledServices, step.serviceIndex);
      if (service) phone.performAction((account) => account.startService(service.id));
    }
  };
}

function defineAction(action) {
  return defineServiceStep((step, phone) => {
    phone.performAction((account) => action(account, step));
  });
}

function pickStudent({ service, studentIndex }) {
  return selectItem(service.roster, studentIndex)?.student;
}

/** What monitors do. Each function takes `(step, phone, world)`. */
export const MONITOR_STEPS = {
  scanCard: defineAction((account, step) =>
    account.scanCode(step.service.id, pickStudent(step)?.qrToken),
  ),
  confirmStudent: defineAction((account, step) =>
    account.confirmStudent(step.service.id, pickStudent(step)?.id),
  ),
  markAbsent: defineAction((account, step) =>
    account.markAbsent(step.service.id, pickStudent(step)?.id),
  ),
  moveStop: defineAction((account, step) => account.moveStop(step.service.id, step.stopOffset)),
  endService: defineAction((account, { service }) =>
    account.endService(service.id, { busChecked: true }),
  ),
  undoRecord: defineServiceStep(({ service, studentIndex }, phone, { journal }) => {
    const records = service.roster.flatMap((entry) => entry.confirmation ?? entry.rejection ?? []);
    const record = selectItem(records, studentIndex);
    if (!record) return;
    const retractUndo = journal.addUndo(record.id);
    phone.performAction((account) => account.undoConfirmation(service.id, record.id), retractUndo);
  }),
  signIn: ({ monitorIndex }, phone, { district }) => phone.signIn(district.monitors[monitorIndex]),
  signOut: (step, phone) => phone.signOut(step),
  async scanDuringFailingSignOut(step, phone, world) {
    phone.device.writeFaults.failWrites({ keyPattern: /session/, isApplied: step.isApplied });
    phone.signOut({ shouldConfirmLoss: false });
    await world.clock.advanceTime(0);
    if (phone.device.account) MONITOR_STEPS.scanCard(step, phone, world);
  },
  enterForeground: (step, { device }) => device.enterForeground(),
};
