import { readFileSync } from 'node:fs';

import type { createClient } from '../support/users.js';

type Client = ReturnType<typeof createClient>;

export interface JsonSchema {
  $ref?: string;
  allOf?: JsonSchema[];
  type?: string;
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

export interface Operation {
  operationId: string;
  method: keyof Client;
  pathTemplate: string;
  parameters: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface OperationInput {
  path: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Field {
  keys: string[];
  schema: JsonSchema;
}

const document: {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync('openapi.json', 'utf8'));

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(
  ([pathTemplate, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method as keyof Client,
      pathTemplate,
    })),
);

export function callOperation(client: Client, operation: Operation, input: OperationInput) {
  const path = operation.pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(input.path[name]).toWellFormed()),
  );
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(input.query ?? {})) {
    [value].flat().forEach((item) => query.append(name, String(item)));
  }
  const request = client[operation.method](`${path}?${query.toString()}`);
  return Buffer.isBuffer(input.body)
    ? request.type('image/jpeg').send(input.body)
    : request.type('json').send(JSON.stringify(input.body));
}

/** Lists each parameter of `operation`, its JSON body, and each field nested in those. */
export function listInputFields({ parameters, requestBody }: Operation): Field[] {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap((parameter) =>
      listFields(parameter.schema, [parameter.in, parameter.name]),
    ),
    ...(bodySchema ? listFields(bodySchema, ['body']) : []),
  ];
}

export function listFields(schema: JsonSchema, keys: string[]): Field[] {
  const target = schema.$ref ? getComponent(schema.$ref.split('/').at(-1)!) : schema.allOf?.[0];
  if (target) {
    return listFields(target, keys);
  }
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return [
    { keys, schema },
    ...children.flatMap(([key, child]) => listFields(child, [...keys, key])),
  ];
}

export function getComponent(name: string) {
  return document.components.schemas[name]!;
}
