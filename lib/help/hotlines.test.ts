import directory from '@/content/hotlines.json';

import {
  findChildHelpline,
  findMainCrisisLine,
  findRegion,
  HOTLINE_REGIONS,
  listEmergencyLines,
} from './hotlines';

const ALL_HOTLINES = directory.regions.flatMap(({ hotlines }) => hotlines);
const RETIRED_NUMBERS = [
  '0800 068 4141',
  '0300 102 2470',
  '88247',
  '07860 039967',
  '1800-599-0019',
  '1-800-273-8255',
  '1-833-456-4566',
  '45645',
  '08457 90 90 90',
  '0570-0-78310',
  '1800-221 4444',
];

function removeSeparators(text) {
  return text.replace(/[ -]/g, '');
}

describe.each(HOTLINE_REGIONS)('the hotlines of $name', (region) => {
  it('include an emergency number', () => {
    expect(listEmergencyLines(region)[0].phone).toMatch(/^\d{3}$/);
  });

  it('lead with a crisis line that anyone can call', () => {
    expect(findMainCrisisLine(region)).toMatchObject({
      phone: expect.any(String),
      audience: expect.stringMatching(/^anyone/),
    });
  });
});

describe('the hotline list', () => {
  it('has unique ids', () => {
    expect(new Set(ALL_HOTLINES.map(({ id }) => id)).size).toBe(ALL_HOTLINES.length);
  });

  it('has a way to reach every line', () => {
    expect(ALL_HOTLINES.filter(({ phone, sms }) => !phone && !sms)).toEqual([]);
  });

  it('has only the hours values that the Desk can describe', () => {
    expect(ALL_HOTLINES.filter(({ hours }) => hours !== '24/7' && hours !== null)).toEqual([]);
  });

  it('has an official or secondary source for every line', () => {
    expect(ALL_HOTLINES.filter(({ evidence }) => !['official', 'secondary'].includes(evidence))).toEqual([]);
  });

  it.each(RETIRED_NUMBERS)('omits the retired number %s', (retiredNumber) => {
    expect(removeSeparators(JSON.stringify(directory))).not.toContain(removeSeparators(retiredNumber));
  });
});

describe('findRegion', () => {
  it.each(['DE', 'PR', 'ZZ', '', null])('has no fallback for the unlisted code %p', (regionCode) => {
    expect(findRegion(regionCode)).toBeUndefined();
  });
});

describe('findChildHelpline', () => {
  it('prefers a line for children', () => {
    expect(findChildHelpline(findRegion('GB')).name).toBe('Childline');
  });

  it('skips a youth line that starts at age 12', () => {
    expect(findChildHelpline(findRegion('NZ')).phone).toBe('1737');
  });
});
