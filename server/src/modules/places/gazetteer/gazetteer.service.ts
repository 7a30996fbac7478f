import { Injectable } from '@nestjs/common';

import { Database } from '../../../database/database.js';
import { type AddressRow, readAddressFile } from './address-file.js';
import { buildBundledPlaces } from './bundled-places.js';
import { computeBundledVersion, readCommunes } from './bundled-sources.js';
import { GazetteerRepository } from './gazetteer.repository.js';
import { StreetBatch } from './street-batch.js';
import { listTownCorrections, type TownCorrection } from './town-corrections.js';

export interface FileProgress {
  filePath: string;
  rowCount: number;
  skippedRowCount: number;
  /** Each reason for which a row was skipped. */
  skipReasons: string[];
}

interface ImportResult {
  changedStreetCount: number;
  correctedTownCount: number;
}

type ProgressListener = (progress: FileProgress) => void;

const STREET_BATCH_SIZE = 10_000;

/** Writes the gazetteer. Only commands use it, so `AppModule` does not provide it. */
@Injectable()
export class GazetteerService {
  private readonly repository: GazetteerRepository;

  constructor(private readonly database: Database) {
    this.repository = new GazetteerRepository(database);
  }

  /**
   * Loads the bundled towns and starter streets, unless this version of them is already loaded.
   * Returns how the towns of the previous version have changed.
   */
  async loadBundledGazetteer(): Promise<TownCorrection[]> {
    const version = await computeBundledVersion();
    if ((await this.repository.findLoadedVersion()) === version) {
      return [];
    }

    const bundledPlaces = await buildBundledPlaces();
    return this.database.runInTransaction(async () => {
      await this.repository.lockGazetteer();
      const previousTowns = await this.repository.listTowns();
      await this.repository.upsertBundledPlaces(bundledPlaces);
      await this.repository.refreshDictionary();
      await this.repository.correctTownPositions();
      await this.repository.copyTownsToStreets();
      await this.repository.saveLoadedVersion(version);
      return previousTowns.length === 0
        ? []
        : listTownCorrections(previousTowns, await this.repository.listTowns());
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
      const results: FileProgress[] = [];
      for (const filePath of filePaths) {
        results.push(await this.stageFile(filePath, townIds, onProgress));
      }
      assertSomeRowStaged(results);
      const changedStreetCount = await this.repository.upsertStagedStreets();
      const correctedTownCount = await this.repository.correctTownPositions();
      await this.repository.copyTownsToStreets();
      await this.repository.hideSupersededStreets();
      await this.repository.refreshDictionary();
      return { changedStreetCount, correctedTownCount };
    });
  }

  private async stageFile(
    filePath: string,
    townIds: Map<string, string>,
    onProgress?: ProgressListener,
  ): Promise<FileProgress> {
    const batch = new StreetBatch();
    const skipReasons = new Set<string>();
    let rowCount = 0;
    let skippedRowCount = 0;
    const flushBatch = async (): Promise<FileProgress> => {
      await this.repository.stageStreets(batch.drainTotals());
      const progress = { filePath, rowCount, skippedRowCount, skipReasons: [...skipReasons] };
      onProgress?.(progress);
      return progress;
    };

    for await (const address of readAddressFile(filePath)) {
      const townId = townIds.get(address.inseeCode);
      const isAdded = townId !== undefined && batch.addAddress(townId, address);
      rowCount += 1;
      if (!isAdded) {
        skippedRowCount += 1;
        skipReasons.add(getSkipReason(address, townId));
      }
      if (batch.size >= STREET_BATCH_SIZE) {
        await flushBatch();
      }
    }
    return flushBatch();
  }
}

function getSkipReason({ inseeCode, streetName }: AddressRow, townId: string | undefined): string {
  if (townId === undefined) {
    return `code_insee is ${inseeCode === '' ? 'empty' : 'not a commune of metropolitan France'}`;
  }
  return `nom_voie ${streetName === '' ? 'is empty' : 'has no Latin letter or digit'}`;
}

/** One file may be skipped whole, since the national export has one for each overseas department. */
function assertSomeRowStaged(results: FileProgress[]): void {
  const reasons = new Set(results.flatMap((result) => result.skipReasons));
  if (reasons.size > 0 && results.every((result) => result.skippedRowCount === result.rowCount)) {
    throw new Error(`Every row was skipped: ${[...reasons].join('; ')}.`);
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
