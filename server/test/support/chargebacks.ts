import { getAsAgent, postAsAgent } from './back-office.js';
import { chargeBack, processGatewayEvents } from './payments.js';
import type { TestUser } from './users.js';

export async function listOpenChargebacks(parcelId: string) {
  const { items } = await getAsAgent('chargebacks');
  return items.filter((item: { parcel: { id: string } }) => item.parcel.id === parcelId);
}

export async function addChargeback<Parcel extends { parcelId: string }>(
  parcel: Parcel,
  maxCents?: number,
) {
  await chargeBack(parcel.parcelId, maxCents);
  await processGatewayEvents();
  const [{ id }] = await listOpenChargebacks(parcel.parcelId);
  const sendDecision = (decision: string, agent?: TestUser) =>
    postAsAgent(`chargebacks/${id}/resolve`, { decision }, agent);
  return { ...parcel, sendDecision };
}
