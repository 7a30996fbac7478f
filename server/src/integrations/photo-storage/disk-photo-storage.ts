import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStorage } from './photo-storage.js';

export class DiskPhotoStorage implements PhotoStorage {
  constructor(private readonly rootDirectory: string) {}

  /** Writes a file, because permissions do not reveal a read-only mount or a full disk. */
  async assertWritable(): Promise<void> {
    const probePath = path.join(this.rootDirectory, `${randomUUID()}.probe`);
    try {
      await mkdir(this.rootDirectory, { recursive: true });
      await writeFile(probePath, 'probe').finally(() => rm(probePath, { force: true }));
    } catch (error) {
      throw new Error(`Cannot write to PHOTO_DIRECTORY ${this.rootDirectory}: ${String(error)}`);
    }
  }

  async writeFile(fileName: string, content: Buffer): Promise<void> {
    const filePath = this.toFilePath(fileName);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content, { flush: true });
  }

  readFile(fileName: string): Promise<Buffer | undefined> {
    return readFile(this.toFilePath(fileName)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') {
        throw error;
      }
      return undefined;
    });
  }

  deleteFile(fileName: string): Promise<void> {
    return rm(this.toFilePath(fileName), { force: true });
  }

  /** Spreads files over subdirectories, so that none holds millions of entries. */
  private toFilePath(fileName: string): string {
    return path.join(this.rootDirectory, fileName.slice(0, 2), fileName);
  }
}
