import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { z } from 'zod';

import { parseRequestValue } from './errors/validation-error.js';

/** Calls zod directly, because the issues of its Standard Schema interface omit their input. */
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  protected override validate<Output>(value: unknown, schema: z.ZodType): { value: Output } {
    return { value: parseRequestValue(schema, value) as Output };
  }
}
