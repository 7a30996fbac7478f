import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';

import { IdParam, Public } from '../src/common/route.decorators.js';
import { VERIFICATION_STATUSES } from '../src/integrations/payment/payment-gateway.js';
import { FakePaymentGateway } from '../test/support/fake-payment-gateway.js';
import {
  issueToken,
  type TokenRequest,
  tokenRequestSchema,
  type TokenResponse,
} from '../test/support/fake-token-endpoint.js';

const PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
const DONE_CONTENT = '<p>Done. Close this page to return to Hayon.</p>';

/** What a payment provider would host: the token endpoint, 3-D Secure and the identity check. */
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
  @Header('Content-Security-Policy', PAGE_POLICY)
  showChallenge(
    @IdParam('challengeId') challengeId: string,
    @Query('answer') answer?: string,
  ): string {
    if (!answer) {
      const links = renderLinks({ approve: 'Approve', reject: 'Reject' });
      return renderPage('Test bank', `<p>Confirm your payment to Hayon?</p>${links}`);
    }
    this.gateway.cards.answerChallenge(challengeId, answer === 'approve');
    return renderPage('Test bank', DONE_CONTENT);
  }

  @Get('verifications/:userId')
  @Header('Content-Security-Policy', PAGE_POLICY)
  showVerification(@IdParam('userId') userId: string, @Query('answer') answer?: string): string {
    const status = VERIFICATION_STATUSES.find((candidate) => candidate === answer);
    if (!status) {
      const links = renderLinks({ verified: 'Pass', pending: 'Send for review', refused: 'Fail' });
      return renderPage('Test identity check', links);
    }
    this.gateway.beneficiaries.setStatus(userId, status);
    return renderPage('Test identity check', DONE_CONTENT);
  }
}

function renderLinks(labelsByAnswer: Record<string, string>): string {
  return Object.entries(labelsByAnswer)
    .map(([answer, label]) => `<p><a href="?answer=${answer}">${label}</a></p>`)
    .join('');
}

function renderPage(title: string, content: string): string {
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>${title}</title>
    <body style="font:20px/2 sans-serif;text-align:center;padding:48px 16px"><h1>${title}</h1>${content}`;
}
