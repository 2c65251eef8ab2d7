import { openAsync } from '@op-engineering/op-sqlite';
import type { Http } from '#app/ports/Http.ts';
import { opSqlite } from '#native/opSqlite.ts';
import { type LocalAccountPorts, localAccountPorts } from './localAccountPorts.ts';

export function accountStandIns(http: Http): LocalAccountPorts {
  // A file of its own, because a store's records outlive "Delete data".
  const openSql = async () => opSqlite(await openAsync({ name: 'test-store.sqlite' }));
  return localAccountPorts({ http, openSql });
}
