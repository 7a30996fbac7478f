import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';

import { IdParam, Public } from '../src/common/route.decorators.js';
import { FakePaymentGateway } from '../test/support/fake-payment-gateway.js';
import {
  issueToken,
  type TokenRequest,
  tokenRequestSchema,
  type TokenResponse,
} from '../test/support/fake-token-endpoint.js';

/** What a payment provider would host: the token endpoint and the bank's 3-D Secure page. */
@Public()
@Controller('dev/gateway')
export class FakeGatewayController {
  constructor(private readonly gateway: FakePaymentGateway) {}

  @Post('tokens')
  @HttpCode(200)
  createToken(@Body({ schema: tokenRequestSchema }) request: TokenRequest): TokenResponse {
    return issueToken(request);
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
