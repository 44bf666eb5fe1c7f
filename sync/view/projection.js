import { computeEffects } from '../../domain/opEffects.js';
import { applyEffects, createServiceState, indexRoute } from '../../domain/serviceState.js';
import { groupBy } from '../../domain/groupBy.js';
import { buildServiceView } from './serviceView.js';

function createServiceModels({ services, routes, confirmations }, rejections) {
  const routesByVersion = new Map(
    routes.map((route) => [route.version, { route, routeIndex: indexRoute(route) }]),
  );
  const confirmationsByServiceId = groupBy(confirmations, ({ serviceId }) => serviceId);
  const rejectionsByServiceId = groupBy(rejections, ({ payload }) => payload.serviceId);

  function createModel(service) {
    const { route, routeIndex } = routesByVersion.get(service.routeVersion);
    return {
      state: createServiceState(
        service,
        routeIndex,
        confirmationsByServiceId.get(service.id) ?? [],
      ),
      route,
      rejections: rejectionsByServiceId.get(service.id) ?? [],
      unsentOpsById: new Map(),
      lastOp: null,
      cachedView: null,
    };
  }
  return new Map(services.map((service) => [service.id, createModel(service)]));
}

// A pull can remove a student whose confirm is still queued. The op's label keeps the row's name.
function buildUnlistedStudent(id, fullName) {
  return { id, fullName, grade: '', schoolName: '', qrToken: null, active: false, guardians: null };
}

/**
 * Creates the in-memory state that screens read: `collections` from the server, onto which log
 * entries are then replayed.
 */
export function createProjection(collections, rejections, deviceId) {
  const modelsByServiceId = createServiceModels(collections, rejections);
  const rejectedOpIds = new Set(rejections.map((rejection) => rejection.id));
  const studentsById = new Map(collections.students.map((student) => [student.id, student]));
  const studentsByToken = new Map(
    [...studentsById.values()]
      .filter((student) => student.qrToken)
      .map((student) => [student.qrToken, student]),
  );

  function getView(model) {
    model.cachedView ??= buildServiceView(model, studentsById);
    return model.cachedView;
  }

  return {
    rejections,
    studentsById,
    studentsByToken,
    isRejected: (opId) => rejectedOpIds.has(opId),
    getServiceModel: (serviceId) => modelsByServiceId.get(serviceId),
    listServiceViews: () => [...modelsByServiceId.values()].map(getView),

    // The op is not judged again: what showed green stays green until the server rejects it.
    replayEntry({ op, labels, status }) {
      const model = modelsByServiceId.get(op.payload.serviceId);
      if (!model || rejectedOpIds.has(op.id)) return;
      applyEffects(model.state, computeEffects(model.state, op, deviceId));
      const { studentId } = op.payload;
      if (studentId && !studentsById.has(studentId)) {
        studentsById.set(studentId, buildUnlistedStudent(studentId, labels.studentName));
      }
      if (status === 'unsent') model.unsentOpsById.set(op.id, op);
      model.lastOp = op;
      model.cachedView = null;
    },

    markAccepted({ op }) {
      const model = modelsByServiceId.get(op.payload.serviceId);
      if (model?.unsentOpsById.delete(op.id)) model.cachedView = null;
    },
  };
}
