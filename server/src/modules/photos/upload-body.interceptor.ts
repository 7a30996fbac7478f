import { promisify } from 'node:util';

import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { raw } from 'express';
import pLimit from 'p-limit';
import { from, lastValueFrom, type Observable } from 'rxjs';

const MAX_PHOTO_BYTES = 10_000_000;
/** Bounds the memory of buffered bodies. Further uploads wait unread. */
const MAX_CONCURRENT_UPLOAD_COUNT = 16;

const readBody = promisify(
  raw({ type: ['image/*', 'application/octet-stream'], limit: MAX_PHOTO_BYTES }),
);

/** Reads an upload into `request.body`. Middleware would do so before the session is checked. */
@Injectable()
export class UploadBodyInterceptor implements NestInterceptor {
  private readonly limit = pLimit(MAX_CONCURRENT_UPLOAD_COUNT);

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const http = context.switchToHttp();
    return from(
      this.limit(async () => {
        await readBody(http.getRequest(), http.getResponse());
        return lastValueFrom<unknown>(next.handle());
      }),
    );
  }
}
