import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber controls a whole /64, so limits count that network and not one address. */
export function toClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString()}/64`;
}

export const ClientNetwork = createParamDecorator((_, context) =>
  toClientNetwork(context.switchToHttp().getRequest<Request>().ip ?? ''),
);
