import { StreamableFile } from '@nestjs/common';

/** A document to download or to attach to an e-mail. The field names are Nodemailer's. */
export interface GeneratedFile {
  /** ASCII, with no quotation mark. */
  filename: string;
  contentType: string;
  content: Buffer;
}

export function toDownload({ filename, contentType, content }: GeneratedFile): StreamableFile {
  return new StreamableFile(content, {
    type: contentType,
    disposition: `attachment; filename="${filename}"`,
  });
}
