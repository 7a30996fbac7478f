import pLimit from 'p-limit';

interface Batch<Row> {
  keys: Set<string>;
  rowsByKey: Promise<Map<string, Row>>;
}

/**
 * Merges concurrent lookups. One query runs at a time, and the keys requested meanwhile share the
 * next one, so a caller never receives a row that was read before its call.
 */
export class BatchLoader<Row> {
  private readonly limit = pLimit(1);
  private nextBatch?: Batch<Row>;

  constructor(
    private readonly listRows: (keys: string[]) => Promise<Row[]>,
    private readonly getKey: (row: Row) => string,
  ) {}

  async findRow(key: string): Promise<Row | undefined> {
    this.nextBatch ??= this.createBatch();
    this.nextBatch.keys.add(key);
    return (await this.nextBatch.rowsByKey).get(key);
  }

  private createBatch(): Batch<Row> {
    const keys = new Set<string>();
    const rowsByKey = this.limit(async () => {
      this.nextBatch = undefined;
      const rows = await this.listRows([...keys]);
      return new Map(rows.map((row) => [this.getKey(row), row]));
    });
    return { keys, rowsByKey };
  }
}
