import { type ArgumentMetadata, StandardSchemaValidationPipe } from '@nestjs/common';
import type { z } from 'zod';

import { parseRequestValue } from './errors/validation-error.js';

export class RequestValidationPipe extends StandardSchemaValidationPipe {
  /** Passes on the name of a path parameter, so that its error names it. */
  override async transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    const { type, data: name, schema } = metadata;
    if (type === 'param' && name && schema) {
      return parseRequestValue(schema as z.ZodType, value, name) as Value;
    }
    return super.transform(value, metadata);
  }

  /** Calls zod directly, because the issues of its Standard Schema interface omit their input. */
  protected override validate<Output>(value: unknown, schema: z.ZodType): { value: Output } {
    return { value: parseRequestValue(schema, value) as Output };
  }
}
