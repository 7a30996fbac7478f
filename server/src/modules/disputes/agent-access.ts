import { ApiError } from '../../common/errors/api-error.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { getViewerRole } from '../parcels/rules/allowed-actions.js';

export function assertAgentIsNotParty(parcel: ParcelRow, agentId: string): void {
  const role = getViewerRole(parcel, agentId);
  if (role !== 'visitor') {
    throw new ApiError('agent_is_party', `Agent ${agentId} is the ${role} of parcel ${parcel.id}.`);
  }
}
