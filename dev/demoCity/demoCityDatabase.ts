// The demo city, written through the real schema and writer.

import type { SqlJsStatic } from 'sql.js';
import { writeCityDatabase } from '../../scripts/cityData/writeCityDatabase';
import type { SqlReader } from '../../src/services/storage/sqlDatabase';
import { wrapSqlJsDatabase } from '../standIns/sqlJsDatabase';
import { buildDemoCitySource } from './demoCitySource';

export function createDemoCityDatabase(sqlJs: SqlJsStatic): SqlReader {
  const database = new sqlJs.Database();
  writeCityDatabase(database, buildDemoCitySource());
  return wrapSqlJsDatabase(database);
}
