// Writes test/fixtures/phone-store-VERSION.json. Run it once for each release that changes the
// stored format. It refuses to overwrite a file, because phones in the field hold that format.
import { readFile, writeFile } from 'node:fs/promises';
import { awaitWithSync, createRunningFixture, MINUTE_MS } from './phoneFixture.js';

const fixture = await createRunningFixture();
const { phone, backend, clock, district, network, office, students } = fixture;
const deactivatedStudent = students[2];

// In the snapshot: one confirmation and one rejection.
await office.setStudentActive(deactivatedStudent.id, false);
await clock.advanceTime(10_000);
await fixture.scanCard(students[0]);
await clock.advanceTime(10_000);
await fixture.scanCard(deactivatedStudent);

// In the log only: one accepted op, then unsent ops of every type.
await clock.advanceTime(10_000);
await fixture.scanCard(students[1]);
phone.disconnectNetwork();
await clock.advanceTime(MINUTE_MS);
await fixture.moveStop(1);
await awaitWithSync(phone.account.confirmStudent(fixture.pickupId, students[3].id));
await fixture.markAbsent(students[4]);
await fixture.undoRecord((await fixture.scanCard(students[5])).op.id);
await fixture.endService();
await fixture.startService(fixture.dropoffId);
await clock.advanceTime(MINUTE_MS);

const contents = phone.exportContents();
const judgedOps = await backend.listLedger();
network.takeRequests();
await awaitWithSync(phone.connectNetwork());
const [{ headers, body }] = network.takeRequests();

const storeFixture = {
  savedAt: new Date(clock.now()).toISOString(),
  contents,
  server: { district, deactivatedStudentId: deactivatedStudent.id, judgedOps },
  expected: { authorization: headers.Authorization, unsentOps: body.ops },
};
const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
const outputUrl = new URL(`../fixtures/phone-store-${version}.json`, import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(storeFixture, null, 2)}\n`, { flag: 'wx' });
