import {
  saveStagedRiders,
  selectUnresolvedRiders,
  stageRiders,
  unstageErasedRiders,
} from '../../sql/office/riderImport.js';
import { nameSchema, stopOrderSchema, studentIdSchema } from './cellSchemas.js';
import { quoteValue } from './faultList.js';
import { describeErasedStudent } from './importStudents.js';
import { resolveRouteIds } from './routeLookup.js';
import { groupRows, mergeRows } from './rowGroups.js';

export function getRidersFormat() {
  return {
    schemas: { route: nameSchema, stop_order: stopOrderSchema, student_id: studentIdSchema },
  };
}

function buildRouteRiders(routeRows, faults) {
  return [...groupRows(routeRows, (row) => row.student_id).values()].map((riderRows) => {
    const [{ route, route_id, student_id }] = riderRows;
    const subject = `student ${quoteValue(student_id)} on route ${quoteValue(route)}`;
    const { line, stop_order } = mergeRows(riderRows, ['stop_order'], subject, faults);
    return { line, route_id, student_id, stop_order };
  });
}

async function checkReferences(client, faults) {
  for (const rider of await selectUnresolvedRiders(client, faults.capacity)) {
    if (!rider.hasStop) {
      faults.add(
        rider.line,
        'stop_order',
        `route ${quoteValue(rider.routeName)} has no stop ${rider.stopOrder}. ` +
          'Use a stop_order from the routes file.',
      );
    }
    if (!rider.hasStudent) {
      faults.add(
        rider.line,
        'student_id',
        `there is no student ${quoteValue(rider.studentId)}. ` +
          'Correct the id (leading zeros count), or import the student first.',
      );
    }
  }
}

/** Replaces the riders of the routes in `rows`. */
export async function importRiders(client, rows, { faults, onProgress }) {
  const resolvedRows = await resolveRouteIds(client, rows, faults);
  const rowsByRouteId = groupRows(resolvedRows, (row) => row.route_id);
  const riders = [...rowsByRouteId.values()].flatMap((routeRows) =>
    buildRouteRiders(routeRows, faults),
  );

  await stageRiders(client, riders, onProgress);
  await checkReferences(client, faults);
  faults.throwIfAny();

  const erasedStudents = await unstageErasedRiders(client);
  const counts = { riders: await saveStagedRiders(client, [...rowsByRouteId.keys()]) };
  return { counts, skipped: erasedStudents.map(describeErasedStudent) };
}
