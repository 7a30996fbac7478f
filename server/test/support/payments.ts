import { GatewayEventsService } from '../../src/modules/gateway/gateway-events.service.js';
import { LedgerService } from '../../src/modules/ledger/ledger.service.js';
import { OperationsService } from '../../src/modules/payments/operations.service.js';
import { PaymentsService } from '../../src/modules/payments/payments.service.js';
import { runJobs, server } from './test-server.js';
import type { TestUser } from './users.js';

/** Cancels on the terms that the preview shows. The refund is sent when jobs next run. */
export async function cancelParcel(user: TestUser, parcelId: string) {
  const { body } = await user.get(`/parcels/${parcelId}/cancellation`).expect(200);
  const form = { expectedRefundCents: body.refundCents, reason: 'My plans changed' };
  await user.post(`/parcels/${parcelId}/cancel`, form).expect(204);
}

/** The gateway's own record of each authorization for `parcelId`, oldest first. */
export async function listGatewayAuthorizations(parcelId: string) {
  const attempts = await server.app.get(PaymentsService).listAttempts(parcelId);
  return attempts
    .toReversed()
    .flatMap(
      ({ authorization }) => server.paymentGateway.findAuthorization(authorization.id) ?? [],
    );
}

export async function getLatestOperation(parcelId: string, kind: 'capture' | 'refund') {
  const payment = await server.app.get(PaymentsService).getActivePayment(parcelId);
  const operation = await server.app.get(OperationsService).findLatestOperation(payment.id, kind);
  if (!operation) {
    throw new Error(`Parcel ${parcelId} has no ${kind} operation.`);
  }
  return operation;
}

/** Retries a refused operation as an agent's request does, and runs its job. */
export async function retryOperation({ id }: { id: string }) {
  await server.database.runInTransaction(() =>
    server.app.get(OperationsService).retryRefusedOperation(id),
  );
  await runJobs();
}

export function getWalletBalance(user: TestUser) {
  return server.app.get(LedgerService).getWalletBalance(user.id);
}

/** Asks for the outcome of the latest attempt, as the app does when it polls. */
export async function checkPayment({ sender, parcelId }: { sender: TestUser; parcelId: string }) {
  return (await sender.post(`/parcels/${parcelId}/checkout`, {})).body;
}

/** Answers the 3-D Secure page that `actionUrl` names. */
export function answerChallenge(actionUrl: string, isApproved = true) {
  server.paymentGateway.cards.answerChallenge(actionUrl.split('/').at(-1)!, isApproved);
}

/** Has the server read and apply the gateway's events, as it does each minute. */
export async function processGatewayEvents() {
  await server.app.get(GatewayEventsService).processEvents();
  await runJobs();
}

/** Has the sender's bank take a payment back. The server learns of it from the feed. */
export async function chargeBack(parcelId: string, maxCents?: number) {
  const { providerRef } = await server.app.get(PaymentsService).getActivePayment(parcelId);
  server.paymentGateway.chargeBack(providerRef!, maxCents);
}

/** Has the platform win the parcel's chargeback. The server learns of it from the feed. */
export async function winChargeback(parcelId: string) {
  const { providerRef } = await server.app.get(PaymentsService).getActivePayment(parcelId);
  server.paymentGateway.winChargeback(providerRef!);
}
