import { navigateTo, openApp, openAsMember, pressButton, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

const TODAY_OPTIONS = { extraHeight: 260 };

function setScenario(page, scenario) {
  return page.evaluate((value) => {
    demo.services.calendarSource.setScenario(value);
    demo.getMember().calendar.refreshEvents();
  }, scenario);
}

test('connecting the calendar', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await navigateTo(page, '/settings/calendar');
  await captureState(page, 'calendar/connect');
  await setScenario(page, 'denied');
  await pressButton(page, 'Connect calendar');
  await captureState(page, 'calendar/denied');
  await setScenario(page, 'events');
  await pressButton(page, 'Connect calendar');
  await captureState(page, 'calendar/connected');
  await setScenario(page, 'expired');
  await captureState(page, 'calendar/reconnect');
});

test('the calendar on Today', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 3 });
  await page.evaluate(() => demo.getMember().calendar.connectCalendar());
  await captureState(page, 'calendar/today-events', TODAY_OPTIONS);
  await setScenario(page, 'empty');
  await captureState(page, 'calendar/today-empty', TODAY_OPTIONS);
  await setScenario(page, 'expired');
  await captureState(page, 'calendar/today-expired', TODAY_OPTIONS);
  await page.evaluate(() => {
    const event = { start: '2027-01-14T09:00', end: '2027-01-14T10:00', allDay: false };
    const events = [
      { ...event, id: '1', title: 'Quarterly planning with the whole department and guests '.repeat(2) },
      { ...event, id: '2', title: 'Mum’s birthday', allDay: true },
    ];
    demo.services.calendarSource.listEvents = async () => ({ status: 'connected', events });
    demo.getMember().calendar.refreshEvents();
  });
  await captureState(page, 'calendar/today-long-title', TODAY_OPTIONS);
});

test('the calendar with its feature flag off', async ({ page }) => {
  await openApp(page, { now: SCREENSHOT_TIME });
  await page.evaluate(() => {
    demo.services.calendarSource = null;
    return demo.signInAsSampleMember({ dayCount: 3 });
  });
  await page.getByRole('tab', { name: 'Today' }).waitFor();
  await captureState(page, 'calendar/today-coming-soon', TODAY_OPTIONS);
  await navigateTo(page, '/settings/calendar');
  await captureState(page, 'calendar/coming-soon');
});
