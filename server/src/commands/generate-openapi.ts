import { writeFile } from 'node:fs/promises';

import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';

import { AppModule } from '../app.module.js';
import { DependenciesModule, type ServerDependencies } from '../dependencies.module.js';
import {
  messageFormSchema,
  messageRefusalSchema,
  readPositionSchema,
  readReceiptSchema,
} from '../modules/chat/chat.schemas.js';
import { bannerSchema } from '../modules/notifications/notifications.schemas.js';
import { resourceChangeSchema, sessionStartSchema } from '../modules/realtime/realtime.schemas.js';

const SOCKET_SCHEMAS = [
  sessionStartSchema,
  resourceChangeSchema,
  bannerSchema,
  messageFormSchema,
  messageRefusalSchema,
  readPositionSchema,
  readReceiptSchema,
];

/** No route refers to the socket payloads, so they are converted separately. */
function createSocketComponents(): object {
  const { definitions } = z.toJSONSchema(z.union(SOCKET_SCHEMAS), { target: 'openapi-3.0' });
  return JSON.parse(
    JSON.stringify(definitions).replaceAll('#/definitions/', '#/components/schemas/'),
  ) as object;
}

// Preview mode instantiates no provider, so the dependencies are never read.
const app = await NestFactory.create(
  { module: AppModule, imports: [DependenciesModule.register({} as ServerDependencies)] },
  { preview: true, logger: ['error'] },
);
const document = SwaggerModule.createDocument(
  app,
  new DocumentBuilder()
    .setTitle('Hayon API')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'session token' })
    .addSecurityRequirements('bearer')
    .build(),
  { operationIdFactory: (_, methodName) => methodName },
);
const schemas = { ...createSocketComponents(), ...document.components?.schemas };
const components = { ...document.components, schemas };
await writeFile('openapi.json', `${JSON.stringify({ ...document, components }, null, 2)}\n`);
