import { buildSafetyPlanContent, validateSafetyPlanContent } from './safety-plan';

function buildContent(input) {
  return buildSafetyPlanContent('contacts', { text: 'My sister', phoneNumber: '', ...input });
}

describe('buildSafetyPlanContent', () => {
  it('stores a blank number as null', () => {
    expect(buildContent({ phoneNumber: '  ' }).phoneNumber).toBeNull();
  });

  it.each([
    ['direction marks and a non-breaking hyphen', '\u202D(555) 555\u20110123\u202C', '(555) 555-0123'],
    ['full-width digits', '５５５－０１２３', '555-0123'],
  ])('cleans a pasted number with %s', (_description, phoneNumber, expectedNumber) => {
    expect(buildContent({ phoneNumber }).phoneNumber).toBe(expectedNumber);
  });
});

describe('validateSafetyPlanContent', () => {
  it.each([
    ['a person without a number', {}, null],
    ['an international number', { phoneNumber: '+44 7700 900123' }, null],
    ['200 emoji', { text: '🌙'.repeat(200) }, null],
    ['blank text', { text: ' \n' }, 'textEmpty'],
    ['201 characters', { text: 'a'.repeat(201) }, 'textTooLong'],
    ['a number with letters', { phoneNumber: '555 0123 ext 4' }, 'phoneNumberInvalid'],
    ['a number without digits', { phoneNumber: '(--)' }, 'phoneNumberInvalid'],
    ['a plus sign inside the number', { phoneNumber: '555+0123' }, 'phoneNumberInvalid'],
  ])('validates %s', (_description, input, expectedError) => {
    expect(validateSafetyPlanContent(buildContent(input))).toBe(expectedError);
  });
});
