import type { HandoverAction, ScheduleProposal } from '@api/types.gen';

/** The first handover that a proposal moves. */
export function getMovedAction({ schedule, previousSchedule }: ScheduleProposal): HandoverAction {
  const isSamePickup =
    schedule.pickupDate === previousSchedule.pickupDate &&
    schedule.pickupSlot === previousSchedule.pickupSlot;
  return isSamePickup ? 'delivery' : 'pickup';
}

/** Whether that handover gets another day, or only another slot. */
export function getMovedPart(proposal: ScheduleProposal): 'day' | 'slot' {
  const dateField = `${getMovedAction(proposal)}Date` as const;
  return proposal.schedule[dateField] === proposal.previousSchedule[dateField] ? 'slot' : 'day';
}
