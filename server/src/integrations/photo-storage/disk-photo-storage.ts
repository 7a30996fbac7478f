import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStorage } from './photo-storage.js';

export class DiskPhotoStorage implements PhotoStorage {
  constructor(private readonly rootDirectory: string) {}

  async writeFile(fileName: string, content: Buffer): Promise<void> {
    const filePath = this.toFilePath(fileName);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content, { flush: true });
  }

  readFile(fileName: string): Promise<Buffer> {
    return readFile(this.toFilePath(fileName));
  }

  deleteFile(fileName: string): Promise<void> {
    return rm(this.toFilePath(fileName), { force: true });
  }

  /** Spreads files over subdirectories, so that none holds millions of entries. */
  private toFilePath(fileName: string): string {
    return path.join(this.rootDirectory, fileName.slice(0, 2), fileName);
  }
}
