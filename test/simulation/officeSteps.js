import { selectItem } from './selectItem.js';

const SUSPENSION_MS = 45_000;

// An edit of the service that a phone is running is the one most likely to cause a conflict.
function selectService({ serviceIndex }, phone, { district }) {
  const activeService = phone.device.account?.getState().activeService;
  return activeService ?? selectItem(district.services, serviceIndex);
}

function selectRider(step, phone, world) {
  const { routeId } = selectService(step, phone, world);
  const { stops } = world.district.routes.find(({ id }) => id === routeId);
  const riders = stops.flatMap((stop) =>
    stop.studentIds.map((studentId) => ({ routeId, studentId, stopId: stop.id })),
  );
  return selectItem(riders, step.studentIndex);
}

// Without this, a long history would run out of students and monitors.
function scheduleRevert({ clock }, revertEdit) {
  clock.setTimeout(() => clock.blockUntil(revertEdit()), SUSPENSION_MS);
}

/** What the administrator does. Each function takes `(step, phone, world)`. */
export const OFFICE_STEPS = {
  expireSessions: (step, phone, { backend }) =>
    backend.office.expireSessions(phone.getMonitor().id),

  cancelService: (step, phone, world) =>
    world.backend.office.cancelService(selectService(step, phone, world).id),

  async reassignService(step, phone, world) {
    const { backend, district } = world;
    const service = await backend.getService(selectService(step, phone, world).id);
    const substitute = district.monitors.find(({ id }) => id !== service.monitorId);
    await backend.office.reassignService(service.id, substitute.id);
  },

  async disableAccount(step, phone, world) {
    const { office } = world.backend;
    const { id } = phone.getMonitor();
    await office.setMonitorActive(id, false);
    scheduleRevert(world, () => office.setMonitorActive(id, true));
  },

  async removeRider(step, phone, world) {
    const { office } = world.backend;
    const { routeId, studentId, stopId } = selectRider(step, phone, world);
    await office.removeRider(routeId, studentId);
    if (step.isReverted) scheduleRevert(world, () => office.addRider(routeId, studentId, stopId));
  },

  async deactivateStudent(step, phone, world) {
    const { office } = world.backend;
    const { studentId } = selectRider(step, phone, world);
    await office.setStudentActive(studentId, false);
    if (step.isReverted) scheduleRevert(world, () => office.setStudentActive(studentId, true));
  },
};
