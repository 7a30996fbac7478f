import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  Header,
  HttpCode,
  Param,
  SerializeOptions,
  SetMetadata,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiProduces, ApiResponse, ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';
import { z } from 'zod';

import type { SessionRow } from '../database/schema/auth.js';
import type { UserRow } from '../database/schema/users.js';
import { errorBodySchema } from './errors/api-error.js';
import { idSchema } from './field-schemas.js';

export interface Session extends Pick<SessionRow, 'id' | 'freshUntil' | 'hasSecondFactor'> {
  user: UserRow;
}

/** An agent's session has an agent's access only once it has passed the second factor. */
export function hasAgentAccess({ user, hasSecondFactor }: Session): boolean {
  return user.isAgent && hasSecondFactor;
}

export type AuthenticatedRequest = Request & { session: Session };

export const ROUTE_AUDIENCE = 'routeAudience';
export type RouteAudience =
  'anyone' | 'user_or_deleted_user' | 'user' | 'unverified_agent' | 'agent';

/** Opens a route to callers without a session. Every other route requires one. */
export function Public(): ClassDecorator & MethodDecorator {
  return applyDecorators(SetMetadata(ROUTE_AUDIENCE, 'anyone'), ApiSecurity({}));
}

export function AgentOnly(): ClassDecorator & MethodDecorator {
  return SetMetadata(ROUTE_AUDIENCE, 'agent');
}

/** For the routes through which an agent passes the second factor. */
export function AllowsUnverifiedAgent(): ClassDecorator & MethodDecorator {
  return SetMetadata(ROUTE_AUDIENCE, 'unverified_agent');
}

/** Accepts the token of a deleted account, so that a repeated deletion succeeds. */
export function AllowsDeletedUser(): MethodDecorator {
  return SetMetadata(ROUTE_AUDIENCE, 'user_or_deleted_user');
}

/** For a write that only its caller can see: their other devices refetch this resource. */
export const PublishesToCaller = Reflector.createDecorator<
  'alert' | 'card' | 'parcel' | 'settings' | undefined
>();

function ApiErrorResponse(): MethodDecorator {
  return ApiResponse({ status: 'default', standardSchema: errorBodySchema });
}

/** Documents the response as `schema` and removes each field that `schema` does not list. */
export function Returns(schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(200),
    // A phone's or a browser's HTTP cache would keep addresses and codes after sign-out.
    Header('Cache-Control', 'no-store'),
    SerializeOptions({ schema: z.compile(schema) }),
    ApiResponse({ status: 200, standardSchema: schema }),
    ApiErrorResponse(),
  );
}

/** Documents the response as a private file of one of `contentTypes`. */
export function ReturnsFile(...contentTypes: string[]): MethodDecorator {
  return applyDecorators(
    Header('Cache-Control', 'no-store'),
    ApiProduces(...contentTypes),
    ApiResponse({ status: 200, schema: { type: 'string', format: 'binary' } }),
  );
}

export function ReturnsNothing(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiResponse({ status: 204 }), ApiErrorResponse());
}

export function IdParam(name: string): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

export function getSession(context: ExecutionContext): Session {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().session;
}

export const CurrentSession = createParamDecorator((_, context) => getSession(context));

export const CurrentUser = createParamDecorator((_, context) => getSession(context).user);
