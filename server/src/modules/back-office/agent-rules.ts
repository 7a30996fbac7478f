import type { HandoverAction } from '../../database/schema/handovers.js';
import type { ParcelStatus } from '../../database/schema/parcels.js';

export const AGENT_PARCEL_ACTIONS = [
  'unlock_code',
  'complete_handover',
  'open_dispute',
  'cancel_parcel',
] as const;

export type AgentParcelAction = (typeof AGENT_PARCEL_ACTIONS)[number];

/** A disputed parcel has none: only its settlement may cancel it. */
const ACTIONS_BY_STATUS: Partial<Record<ParcelStatus, AgentParcelAction[]>> = {
  published: ['cancel_parcel'],
  booked: ['complete_handover', 'cancel_parcel'],
  picked_up: ['complete_handover', 'open_dispute'],
};

export const NEXT_HANDOVER_BY_STATUS: Partial<Record<ParcelStatus, HandoverAction>> = {
  booked: 'pickup',
  picked_up: 'delivery',
};

export function listAgentActions(status: ParcelStatus, isCodeLocked: boolean): AgentParcelAction[] {
  const actions = ACTIONS_BY_STATUS[status] ?? [];
  return isCodeLocked ? ['unlock_code', ...actions] : actions;
}
