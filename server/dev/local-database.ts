import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/hayon_dev';

/** Returns `DATABASE_URL` or its default, pointed at `databaseName` when that is given. */
export function getLocalDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}

export function createMissingDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  return runOnCluster(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
      );
    }
  });
}

/** Creates a database whose commits do not wait for the disk. */
export async function createTestDatabase(
  databaseUrl: string,
  templateName?: string,
): Promise<void> {
  await createMissingDatabase(databaseUrl, templateName);
  await runOnCluster(databaseUrl, (client, databaseName) =>
    client.query(
      `alter database ${pg.escapeIdentifier(databaseName)} set synchronous_commit = off`,
    ),
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnCluster(databaseUrl, async (client, databaseName) => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  });
}

export function getDatabaseComment(databaseUrl: string): Promise<string | null | undefined> {
  return runOnCluster(databaseUrl, async (client, databaseName) => {
    const { rows } = await client.query<{ comment: string | null }>(
      "select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1",
      [databaseName],
    );
    return rows[0]?.comment;
  });
}

export function setDatabaseComment(databaseUrl: string, comment: string): Promise<void> {
  return runOnCluster(databaseUrl, async (client, databaseName) => {
    await client.query(
      `comment on database ${pg.escapeIdentifier(databaseName)} is ${pg.escapeLiteral(comment)}`,
    );
  });
}

async function runOnCluster<Result>(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<Result>,
): Promise<Result> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const client = new pg.Client(url.href);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}): start it, or set DATABASE_URL to a server whose user can create databases.`,
    );
  });
  try {
    return await operation(client, databaseName);
  } finally {
    await client.end();
  }
}
