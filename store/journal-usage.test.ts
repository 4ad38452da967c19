import { createErrorResponse } from '@/test/fakes/fake-server';
import { delayResponse } from '@/test/fault-injection';
import { createJournalPhone, sendMessage } from '@/test/journal-helpers';
import { advanceTime } from '@/test/test-phone';

import { refreshUsage, USAGE_REPORT } from './journal-usage';

describe('the usage report', () => {
  it('ignores a count that is older than the latest reply', async () => {
    const phone = await createJournalPhone();
    const deliverResponse = delayResponse(phone, 'GET /journal/usage');
    void refreshUsage(phone.member);
    await advanceTime(0);
    await sendMessage(phone);

    await deliverResponse();

    expect(phone.member.localSettings.getValue(USAGE_REPORT).remainingMessageCount).toBe(9);
  });

  it('does not read rate limiting as the daily limit', async () => {
    const phone = await createJournalPhone();
    phone.server.routeOverrides['POST /journal/reply'] = () => createErrorResponse(429, 'rate_limited');

    await sendMessage(phone);

    expect(phone.member.localSettings.getValue(USAGE_REPORT)).toBeNull();
  });

  it('refreshes the profile when the server reports no limit to a free member', async () => {
    const phone = await createJournalPhone();
    Object.assign(phone.server.profile, { plan: 'premium', premiumExpiresAt: '2028-01-01T00:00:00.000Z' });

    await refreshUsage(phone.member);
    await advanceTime(0);

    expect(phone.member.profile.state.getState().plan).toBe('premium');
  });
});
