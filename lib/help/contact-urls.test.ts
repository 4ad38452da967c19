import { buildCallUrl, buildSmsUrl } from './contact-urls';

describe('buildCallUrl', () => {
  it.each([
    ['1-866-488-7386', 'tel:18664887386'],
    ['000', 'tel:000'],
    ['(020) 7946 0000', 'tel:02079460000'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ])('dials %s as %s', (phoneNumber, expectedUrl) => {
    expect(buildCallUrl(phoneNumber)).toBe(expectedUrl);
  });
});

describe('buildSmsUrl', () => {
  it.each([
    ['ios', 'sms:741741&body=HOME'],
    ['android', 'sms:741741?body=HOME'],
  ])('fills in the keyword on %s', (platform, expectedUrl) => {
    expect(buildSmsUrl({ number: '741741', keyword: 'HOME' }, platform)).toBe(expectedUrl);
  });

  it('has no body for a service without a keyword', () => {
    expect(buildSmsUrl({ number: '0477 13 11 14', keyword: null }, 'ios')).toBe('sms:0477131114');
  });
});
