/** An account that is ready for use, with its feature stores running. */
import type { Account } from './account';

export type Member = Account;

export function createMember(account: Account): Member {
  return account;
}
