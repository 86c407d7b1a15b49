import type { Account } from './account.ts'

/** Computes once for each account, which never changes and is kept from one sync to the next. Never change the value. */
export function perAccount<Value>(compute: (account: Account) => Value): (account: Account) => Value {
  const values = new WeakMap<Account, Value>()
  return account => (values.has(account) ? values : values.set(account, compute(account))).get(account)!
}
