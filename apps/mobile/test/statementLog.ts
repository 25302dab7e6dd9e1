const LARGE_RECORD_TYPE = /record_type = '(message|conversation|notification)'/;
const SORT_STEP = /TEMP B-TREE/;
const TYPE_SCAN_STEP = /\(record_type=\?\)/;

/** Records the SQL statements of the databases that `driver` opens from now on. */
export class StatementLog {
  statements = [];

  constructor(driver) {
    const openDatabase = driver.openDatabase.bind(driver);
    driver.openDatabase = fileName => {
      const database = openDatabase(fileName);
      const execute = (sql, params = []) => {
        const rows = database.execute(sql, params);
        this.statements.push({ database, sql, params, rowCount: rows.length });
        return rows;
      };
      return { ...database, execute };
    };
  }

  clear() {
    this.statements = [];
  }

  /** Returns the most rows that one query of `recordType` has returned. */
  getMaxRowCount(recordType) {
    return Math.max(
      ...this.statements
        .filter(({ sql }) => sql.includes(`record_type = '${recordType}'`))
        .map(statement => statement.rowCount)
    );
  }

  /** Returns the statements whose query plan scans or sorts all records of a large type. */
  listFullScans() {
    const statementsBySql = new Map(
      this.statements.map(statement => [statement.sql, statement])
    );
    return [...statementsBySql.values()]
      .map(({ database, sql, params }) => ({
        sql,
        params,
        plan: database
          .execute(`EXPLAIN QUERY PLAN ${sql}`, params)
          .map(step => step.detail)
          .join("\n")
      }))
      .filter(isFullScan);
  }
}

function isFullScan({ sql, params, plan }) {
  if (/^SCAN records(?! USING INDEX records_changed_locally)/m.test(plan))
    return true;
  if (sql.includes("record_type = 'message'") && SORT_STEP.test(plan))
    return true;
  if (!LARGE_RECORD_TYPE.test(sql) || !TYPE_SCAN_STEP.test(plan)) return false;
  // This index is empty except between an event and its notification.
  if (plan.includes("pending_notifications")) return false;
  // Reading an index in the query's own order stops at the limit, the last parameter.
  const isInPrimaryKeyOrder = plan.includes("sqlite_autoindex");
  return isInPrimaryKeyOrder || SORT_STEP.test(plan) || !(params.at(-1) > 0);
}
