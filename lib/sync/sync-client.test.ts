import { buildDayPlan, buildTask } from '@/test/builders';
import { createErrorResponse, FakeServer } from '@/test/fakes/fake-server';
import { delayResults } from '@/test/fault-injection';
import { getPendingChangeCount, listPhoneRecords } from '@/test/phone-queries';
import { syncPhones } from '@/test/sync-helpers';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

function buildTasks(count) {
  return Array.from({ length: count }, () => buildTask());
}

function storeOnServer(phone, draft) {
  phone.server.storeRecords([{ ...draft, updatedAt: new Date().toISOString() }]);
}

function failRequest() {
  throw new TypeError('Network request failed');
}

describe.each([
  ['a 429', () => createErrorResponse(429, 'rate_limited', { headers: { 'Retry-After': '60' } })],
  ['a 422 that names no record', () => createErrorResponse(422, 'record_limit_reached')],
  ['a 503', () => createErrorResponse(503, 'database_unavailable')],
  ['no response', failRequest],
  ['a captive portal’s page', () => new Response('<html>Hotel Wi-Fi</html>')],
  ['a captive portal’s empty 200', () => new Response('')],
  ['a captive portal’s JSON', () => new Response('{"captive":true}')],
])('a push that fails with %s', (_, handlePush) => {
  async function syncWithFailingPush() {
    const phone = await createMemberPhone();
    phone.server.routeOverrides['POST /sync'] = handlePush;
    await phone.member.saveRecords(() => [buildTask({ title: 'Local' })]);
    storeOnServer(phone, buildTask({ title: 'Remote' }));
    await expect(phone.member.sync.syncRecords()).rejects.toThrow('POST');
    return phone;
  }

  it('keeps the change queued', async () => {
    const phone = await syncWithFailingPush();

    expect(getPendingChangeCount(phone)).toBe(1);
  });

  it('does not prevent the pull', async () => {
    const phone = await syncWithFailingPush();

    expect(listPhoneRecords(phone, 'task')).toMatchObject([{ title: 'Local' }, { title: 'Remote' }]);
  });
});

describe('a batch that is too large', () => {
  it.each([
    ['the API’s 413', () => createErrorResponse(413, 'body_too_large')],
    ['a proxy’s 413', () => new Response('<html>Too large</html>', { status: 413 })],
    ['a dropped connection', failRequest],
  ])('is split after %s', async (_, refuseRequest) => {
    const phone = await createMemberPhone();
    phone.server.routeOverrides['POST /sync'] = ({ body }) =>
      body.records.length > 100 ? refuseRequest() : null;

    await phone.member.saveRecords(() => buildTasks(600));
    await advanceTime(60_000);

    expect(phone.server.listRecords('task').length).toBe(600);
  });
});

describe.each([
  ['invalid_request', 422],
  ['record_limit_reached', 422],
  ['body_too_large', 413],
])('a record refused with %s', (code, status) => {
  const refusedTask = buildTask({ title: 'Refused' });

  async function pushRefusedTask() {
    const phone = await createMemberPhone();
    phone.server.routeOverrides['POST /sync'] = ({ body }) => {
      const index = body.records.findIndex(({ title }) => title === 'Refused');
      return index < 0
        ? null
        : createErrorResponse(status, code, { detail: [{ loc: ['body', 'records', index] }] });
    };
    await phone.member.saveRecords(() => [buildTask(), refusedTask, buildTask()]);
    await syncPhones(phone);
    return phone;
  }

  it('does not block the other records', async () => {
    const phone = await pushRefusedTask();

    expect(phone.server.listRecords('task')).toHaveLength(2);
  });

  it('is reported', async () => {
    const phone = await pushRefusedTask();

    expect(phone.member.sync.state.getState().rejectedRecords).toMatchObject([refusedTask]);
  });

  it('stays in the outbox', async () => {
    const phone = await pushRefusedTask();

    expect(getPendingChangeCount(phone)).toBe(1);
  });

  it('is sent again after an edit', async () => {
    const phone = await pushRefusedTask();

    await phone.member.saveRecords(() => [{ ...refusedTask, title: 'Corrected' }]);
    await syncPhones(phone);

    expect(phone.server.listRecords('task')).toHaveLength(3);
    expect(phone.member.sync.state.getState().rejectedRecords).toEqual([]);
  });
});

describe('a newer server', () => {
  it.each([
    ['type', { type: 'sleepEntry', id: 'a', deleted: false }],
    ['type named like an Object property', { type: 'constructor', id: 'a', deleted: false }],
    ['enum value', buildDayPlan({ mode: 'travel' })],
  ])('sends an unknown %s, which is skipped', async (_, unknownRecord) => {
    const phone = await createMemberPhone();
    storeOnServer(phone, unknownRecord);
    storeOnServer(phone, buildTask());

    await syncPhones(phone);

    const partitionKeys = [...phone.getStoredValues().keys()].filter((key) => key.includes('/records/'));
    expect(partitionKeys).toEqual([expect.stringContaining('/records/task/')]);
  });

  it('sends an unknown field, which an edit keeps', async () => {
    const phone = await createMemberPhone();
    const task = buildTask();
    storeOnServer(phone, { ...task, colour: 'teal' });
    await syncPhones(phone);

    await phone.member.saveRecords(() => [{ ...task, title: 'Renamed' }]);
    await syncPhones(phone);

    expect(phone.server.listRecords('task')).toMatchObject([{ title: 'Renamed', colour: 'teal' }]);
  });
});

it('uploads everything again when the server was restored from a backup', async () => {
  const phone = await createMemberPhone({ records: buildTasks(3) });
  phone.server = new FakeServer(phone.server.clock, phone.server.profile);
  phone.server.routeOverrides['GET /sync'] = jest
    .fn()
    .mockReturnValueOnce(createErrorResponse(409, 'sync_epoch_changed'));

  await syncPhones(phone);

  expect(phone.server.listRecords('task')).toHaveLength(3);
});

it('sends an edit that was made while the previous version was in flight', async () => {
  const phone = await createMemberPhone();
  const task = buildTask();
  const releaseResponses = delayResults(phone.server, 'fetch');
  await phone.member.saveRecords(() => [task]);
  await advanceTime();

  await phone.member.saveRecords(() => [{ ...task, title: 'Edited' }]);
  releaseResponses();
  await advanceTime();

  expect(phone.server.listRecords('task')).toMatchObject([{ title: 'Edited' }]);
});

it('sends no request after the account is closed', async () => {
  const phone = await createMemberPhone();
  const releaseResponses = delayResults(phone.server, 'fetch');
  await phone.member.saveRecords(() => buildTasks(600));
  await advanceTime();

  await phone.stores.session.closeAccount();
  phone.server.requests.length = 0;
  releaseResponses();
  await advanceTime(120_000);

  expect(phone.server.requests).toEqual([]);
});
