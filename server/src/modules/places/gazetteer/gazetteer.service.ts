import type { Database } from '../../../database/database.js';
import { readAddressFile } from './address-file.js';
import { buildBundledPlaces } from './bundled-places.js';
import { computeBundledVersion, readCommunes } from './bundled-sources.js';
import { GazetteerRepository } from './gazetteer.repository.js';
import { StreetBatch } from './street-batch.js';

export interface FileProgress {
  filePath: string;
  rowCount: number;
  /** Rows with no street name, or whose INSEE code is not a commune of metropolitan France. */
  skippedRowCount: number;
}

interface ImportResult {
  changedStreetCount: number;
  correctedTownCount: number;
}

type ProgressListener = (progress: FileProgress) => void;

const STREET_BATCH_SIZE = 10_000;

/** Writes the gazetteer. Only commands use it, so it is not a provider of the application. */
export class GazetteerService {
  private readonly repository: GazetteerRepository;

  constructor(private readonly database: Database) {
    this.repository = new GazetteerRepository(database);
  }

  /** Loads the bundled towns and starter streets, unless this version of them is already loaded. */
  async loadBundledGazetteer(): Promise<void> {
    const version = await computeBundledVersion();
    if ((await this.repository.findLoadedVersion()) === version) {
      return;
    }

    const bundledPlaces = await buildBundledPlaces();
    await this.database.runInTransaction(async () => {
      await this.repository.lockGazetteer();
      await this.repository.upsertBundledPlaces(bundledPlaces);
      await this.repository.refreshDictionary();
      await this.repository.saveLoadedVersion(version);
    });
  }

  /** Imports Base Adresse Nationale files in one transaction: an error in any of them changes nothing. */
  async importAddressFiles(
    filePaths: string[],
    onProgress?: ProgressListener,
  ): Promise<ImportResult> {
    const townIds = await mapInseeCodesToTownIds();
    return this.database.runInTransaction(async () => {
      await this.repository.lockGazetteer();
      await this.repository.createStagingTable();
      for (const filePath of filePaths) {
        await this.stageFile(filePath, townIds, onProgress);
      }
      const correctedTownCount = await this.repository.correctTownPositions();
      const changedStreetCount = await this.repository.upsertStagedStreets();
      await this.repository.hideSupersededStreets();
      await this.repository.refreshDictionary();
      return { changedStreetCount, correctedTownCount };
    });
  }

  private async stageFile(
    filePath: string,
    townIds: Map<string, string>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const batch = new StreetBatch();
    let rowCount = 0;
    let skippedRowCount = 0;
    const flushBatch = async (): Promise<void> => {
      await this.repository.stageStreets(batch.drainTotals());
      onProgress?.({ filePath, rowCount, skippedRowCount });
    };

    for await (const address of readAddressFile(filePath)) {
      const townId = townIds.get(address.inseeCode);
      const isAdded = townId !== undefined && batch.addAddress(townId, address);
      rowCount += 1;
      if (!isAdded) {
        skippedRowCount += 1;
      }
      if (batch.size >= STREET_BATCH_SIZE) {
        await flushBatch();
      }
    }
    await flushBatch();
  }
}

/** A file may predate a merger, so the code of a former commune maps to the current one. */
async function mapInseeCodesToTownIds(): Promise<Map<string, string>> {
  const towns = (await readCommunes()).filter((entry) => entry.chefLieu === undefined);
  const formerCodes = towns.flatMap(({ code, anciensCodes = [] }) =>
    anciensCodes.map((formerCode) => [formerCode, code] as const),
  );
  const currentCodes = towns.map(({ code }) => [code, code] as const);
  return new Map([...formerCodes, ...currentCodes]);
}
