export abstract class PhotoStorage {
  abstract writeFile(fileName: string, content: Buffer): Promise<void>;
  /** Resolves to `undefined` when the file does not exist. */
  abstract readFile(fileName: string): Promise<Buffer | undefined>;
  /** Succeeds when the file does not exist. */
  abstract deleteFile(fileName: string): Promise<void>;
}
