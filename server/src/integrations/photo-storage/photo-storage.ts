export abstract class PhotoStorage {
  abstract writeFile(fileName: string, content: Buffer): Promise<void>;
  abstract readFile(fileName: string): Promise<Buffer>;
  /** Succeeds when the file does not exist. */
  abstract deleteFile(fileName: string): Promise<void>;
}
