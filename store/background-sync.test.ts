import { buildTask } from '@/test/builders';
import { createErrorResponse } from '@/test/fakes/fake-server';
import { listPhoneRecords, listRequests, listSockets } from '@/test/phone-queries';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

function reconnectPhone(phone) {
  phone.setOnline(false);
  phone.setOnline(true);
}

it.each([
  ['launch', (phone) => phone.launchApp()],
  ['resume', (phone) => phone.resumeApp()],
  ['reconnection', reconnectPhone],
  ['a live update', (phone) => listSockets(phone)[0].onmessage({ data: '{"type":"changed"}' })],
])('pulls on %s', async (_, triggerSync) => {
  const phone = await createMemberPhone();
  await advanceTime();
  phone.server.storeRecords([buildTask({ updatedAt: new Date().toISOString() })]);

  await triggerSync(phone);
  await advanceTime();

  expect(listPhoneRecords(phone, 'task')).toHaveLength(1);
});

it('sends consecutive changes as one push', async () => {
  const phone = await createMemberPhone();

  for (let tapCount = 0; tapCount < 3; tapCount += 1) {
    await phone.member.saveRecords(() => [buildTask()]);
    await advanceTime(200);
  }
  await advanceTime();

  expect(listRequests(phone.server, 'POST /sync').map(({ body }) => body.records.length)).toEqual([3]);
});

it('pushes at once when the app goes to the background', async () => {
  const phone = await createMemberPhone();
  await phone.member.saveRecords(() => [buildTask()]);

  phone.setLifecycleState('background');
  await advanceTime(0);

  expect(phone.server.listRecords('task')).toHaveLength(1);
});

describe('Retry-After', () => {
  async function createRateLimitedPhone() {
    const phone = await createMemberPhone();
    const response = createErrorResponse(429, 'rate_limited', { headers: { 'Retry-After': '120' } });
    phone.server.routeOverrides['POST /sync'] = jest.fn().mockReturnValueOnce(response);
    await phone.member.saveRecords(() => [buildTask()]);
    await advanceTime();
    return phone;
  }

  it('is not bypassed by a tap or a resume', async () => {
    const phone = await createRateLimitedPhone();

    await phone.member.saveRecords(() => [buildTask()]);
    phone.resumeApp();
    await advanceTime(110_000);

    expect(listRequests(phone.server, 'POST /sync')).toHaveLength(1);
  });

  it('is not extended by a tap', async () => {
    const phone = await createRateLimitedPhone();
    await advanceTime(100_000);

    await phone.member.saveRecords(() => [buildTask()]);
    await advanceTime(21_000);

    expect(phone.server.listRecords('task')).toHaveLength(2);
  });
});

describe('live updates', () => {
  it('sends the token in the first message and not in the URL', async () => {
    const phone = await createMemberPhone();
    const [socket] = listSockets(phone);

    socket.onopen();

    expect(phone.services.transport.openWebSocket).toHaveBeenCalledWith('wss://api.test/sync/events');
    expect(socket.send).toHaveBeenCalledWith(
      JSON.stringify({ accessToken: phone.server.issueTokens().accessToken }),
    );
  });

  it('reconnects with a growing delay', async () => {
    const phone = await createMemberPhone();
    listSockets(phone)[0].onclose({ code: 1006 });
    await advanceTime(2000);

    listSockets(phone)[1].onclose({ code: 1006 });
    await advanceTime(1999);
    expect(listSockets(phone)).toHaveLength(2);
    await advanceTime(2001);
    expect(listSockets(phone)).toHaveLength(3);
  });

  it('is connected only in the foreground', async () => {
    const phone = await createMemberPhone();

    phone.resumeApp();

    expect(listSockets(phone).map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
  });

  it('stops reconnecting when the sign-in has expired, until the member signs in again', async () => {
    const phone = await createMemberPhone();
    phone.server.revokeTokens();

    listSockets(phone)[0].onclose({ code: 4401 });
    await advanceTime(120_000);
    expect(listSockets(phone)).toHaveLength(1);
    await phone.signIn();
    expect(listSockets(phone)).toHaveLength(2);
  });
});
