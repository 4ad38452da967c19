/** Builds the URLs that open the dialer and the messages app. */
import type { SmsContact } from './hotlines';

/** The trunk prefix in "+44 (0)20 …" is not dialled after a country code. */
export function getDialString(phoneNumber: string): string {
  return phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export function buildCallUrl(phoneNumber: string): string {
  return `tel:${getDialString(phoneNumber)}`;
}

export function buildSmsUrl({ number, keyword }: SmsContact, platform: string): string {
  const url = `sms:${getDialString(number)}`;
  const separator = platform === 'ios' ? '&' : '?';
  return keyword ? `${url}${separator}body=${encodeURIComponent(keyword)}` : url;
}
