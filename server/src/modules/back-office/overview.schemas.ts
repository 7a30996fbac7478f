import { z } from 'zod';

export const overviewSchema = z
  .object({
    openTicketCount: z.int(),
    openDisputeCount: z.int(),
    overdueDeliveryCount: z.int(),
    refusedCaptureCount: z.int(),
    refusedRefundCount: z.int(),
    refusedPayoutCount: z.int(),
    openChargebackCount: z.int(),
  })
  .meta({ id: 'Overview', description: 'The work that waits for an agent.' });

export type Overview = z.input<typeof overviewSchema>;
