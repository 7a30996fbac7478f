import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import { z } from 'zod';

import { IdParam, Public } from '../src/common/route.decorators.js';
import {
  createGatewayToken,
  FakePaymentGateway,
  type TokenBehavior,
} from '../test/support/fake-payment-gateway.js';

/** Any other card number or IBAN is approved. */
const BEHAVIOR_BY_NUMBER: Record<string, TokenBehavior> = {
  '4000000000000002': 'decline',
  '4000000000000119': 'refuse',
  '4000000000000259': 'timeout',
  '4000000000003220': 'challenge',
  FR1420041010050500013M02606: 'refuse',
};

const tokenRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('card'),
    number: z.string().regex(/^\d{12,19}$/),
    expiryMonth: z.int().min(1).max(12),
    expiryYear: z.int().min(2000),
    securityCode: z.string().regex(/^\d{3,4}$/),
    returnUrl: z.string().optional(),
  }),
  z.object({
    type: z.literal('bank_account'),
    iban: z.string().regex(/^[A-Z]{2}[A-Z\d]{13,32}$/),
    holderName: z.string().min(1),
  }),
]);

/** What a payment provider would host: the token endpoint and the bank's 3-D Secure page. */
@Public()
@Controller('dev/gateway')
export class FakeGatewayController {
  constructor(private readonly gateway: FakePaymentGateway) {}

  @Post('tokens')
  @HttpCode(200)
  createToken(@Body({ schema: tokenRequestSchema }) request: z.output<typeof tokenRequestSchema>): {
    token: string;
    last4: string;
  } {
    const number = request.type === 'card' ? request.number : request.iban;
    return { token: createGatewayToken(BEHAVIOR_BY_NUMBER[number]), last4: number.slice(-4) };
  }

  @Get('challenges/:challengeId')
  @Header('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
  showChallenge(
    @IdParam('challengeId') challengeId: string,
    @Query('answer') answer?: string,
  ): string {
    if (answer) {
      this.gateway.answerChallenge(challengeId, answer === 'approve');
    }
    const content = answer
      ? '<p>Done. Close this page to return to Hayon.</p>'
      : '<p>Confirm your payment to Hayon?</p><p><a href="?answer=approve">Approve</a></p><p><a href="?answer=reject">Reject</a></p>';
    return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Test bank</title>
      <body style="font:20px/2 sans-serif;text-align:center;padding:48px 16px"><h1>Test bank</h1>${content}`;
  }
}
