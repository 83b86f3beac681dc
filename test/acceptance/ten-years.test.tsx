import { createFakeServices } from '@dev/fakes/fake-services';
import { toTimeMs } from '@dev/fixtures/builders';
import { seedReplicas } from '@dev/fixtures/open-store';
import { generateScenario } from '@dev/fixtures/scenarios';
import { advanceTime, renderFirstFrame } from '@test/support/render-app';
import { enterText, pickValue, pressButton, pressRadio } from '@test/support/user-actions';

/** The week of this date spans two months, which is the most that a launch can need. */
const NOW = '2027-01-02 23:30';
const { entries } = generateScenario('ten-years', toTimeMs(NOW));
const storedValues = seedReplicas({ entries }).primary.values;

async function launchWithTenYears(url) {
  const services = createFakeServices();
  const { primary, secondary } = services.replicas;
  for (const replica of [primary, secondary]) {
    storedValues.forEach((value, key) => replica.values.set(key, value));
    jest.spyOn(replica, 'getString');
    jest.spyOn(replica, 'setString');
  }
  await renderFirstFrame({ url, services, now: NOW });
  return { primary, secondary };
}

function listMonthKeys(spy) {
  return spy.mock.calls
    .map(([key]) => key)
    .filter((key) => key.startsWith('entries/'))
    .sort();
}

test('the generated log has 58,400 entries', () => {
  expect(entries).toHaveLength(58_400);
});

test('the first frame reads two month keys', async () => {
  const { primary } = await launchWithTenYears('/');

  expect(listMonthKeys(primary.getString)).toEqual(['entries/2026-12', 'entries/2027-01']);
});

test('saving a new entry writes one month key to each replica', async () => {
  const { primary, secondary } = await launchWithTenYears('/entry/new');
  await enterText('Title', 'Team retro');

  await pressButton('Save');

  expect([primary.setString, secondary.setString].map(listMonthKeys)).toEqual([
    ['entries/2027-01'],
    ['entries/2027-01'],
  ]);
});

test('moving an entry to another month writes two month keys to each replica', async () => {
  const { primary, secondary } = await launchWithTenYears(`/entry/${entries.at(-1).id}`);
  await pickValue(/^Date,/, '2020-06-15');

  await pressButton('Save');

  const expectedKeys = ['entries/2020-06', 'entries/2027-01'];
  expect([primary.setString, secondary.setString].map(listMonthKeys)).toEqual([
    expectedKeys,
    expectedKeys,
  ]);
});

test("a month's Insights reads that month, the compared month and its neighbor", async () => {
  const { primary } = await launchWithTenYears('/insights');

  await pressRadio('Month');
  await advanceTime(1000);

  expect(listMonthKeys(primary.getString)).toEqual([
    'entries/2026-11',
    'entries/2026-12',
    'entries/2027-01',
  ]);
});
