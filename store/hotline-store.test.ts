import { advanceTime, createMemberPhone, createPhone } from '@/test/test-phone';

async function getRegionAfterRestart(phone) {
  await advanceTime(0);
  await phone.launchApp();
  return phone.stores.hotlines.state.getState().chosenRegionCode;
}

describe('the chosen hotline region', () => {
  it('survives a restart for a member', async () => {
    const phone = await createMemberPhone();

    phone.stores.hotlines.chooseRegion('IE');

    expect(await getRegionAfterRestart(phone)).toBe('IE');
  });

  it('is stored at sign-in when it was chosen while signed out', async () => {
    const phone = createPhone();
    await phone.launchApp();
    phone.stores.hotlines.chooseRegion('IE');

    await phone.signIn();

    expect(await getRegionAfterRestart(phone)).toBe('IE');
  });
});
