import { addCalendarDays, toCalendarDate } from '../../src/common/calendar.js';
import { NegotiationService } from '../../src/modules/offers/negotiation.service.js';
import { OffersRepository } from '../../src/modules/offers/offers.repository.js';
import { OffersService } from '../../src/modules/offers/offers.service.js';
import { ScheduleProposalsService } from '../../src/modules/scheduling/schedule-proposals.service.js';
import { server } from '../support/test-server.js';
import type { SimulatedParcel } from './simulated-parcel.js';

type Role = 'sender' | 'driver';
type Answer = 'accepted' | 'declined';

/** Negotiates one parcel's price and date, and records what its parties believe that they agreed. */
export class SimulatedNegotiation {
  expectedPriceCents?: number;
  expectedPickupDate?: string;
  private priceProposal?: { offerId: string; proposalId: string; priceCents: number };
  private scheduleProposal?: { id: string; recipient: Role; pickupDate: string };

  constructor(private readonly parcel: SimulatedParcel) {}

  /** Returns the driver's active offer, which is made at `priceCents` if there is none. */
  async findOrCreateOffer(priceCents: number) {
    const driverId = this.getCallerId('driver');
    const { id, windowStart } = await this.parcel.getRow();
    const latestOffer = await server.app.get(OffersRepository).findLatestOffer(id, driverId);
    if (latestOffer?.status === 'pending' || latestOffer?.status === 'accepted') {
      return latestOffer;
    }
    const today = toCalendarDate(server.clock.now());
    const pickupDate = today > windowStart ? today : windowStart;
    const offer = await server.app
      .get(OffersService)
      .createOffer(driverId, id, { priceCents, pickupDate });
    this.expectedPriceCents = priceCents;
    this.expectedPickupDate = pickupDate;
    return offer;
  }

  async updateOffer(priceCents: number) {
    const { id, pickupDate } = await this.findOrCreateOffer(6000);
    await server.app
      .get(NegotiationService)
      .updateOffer(this.getCallerId('driver'), id, { priceCents, pickupDate });
    this.expectedPriceCents = priceCents;
    // The update has answered it.
    this.priceProposal = undefined;
  }

  /** Without `answer`, the proposal stays open for `answerProposal`. */
  async proposePrice(priceCents: number, answer?: Answer) {
    const { id: offerId } = await this.findOrCreateOffer(6000);
    const offer = await server.app
      .get(NegotiationService)
      .proposePrice(this.getCallerId('sender'), offerId, { priceCents });
    this.priceProposal = { offerId, proposalId: offer.priceProposals.at(-1)!.id, priceCents };
    if (answer) {
      await this.answerPriceProposal(answer);
    }
  }

  async proposeSchedule(role: Role, daysFromToday: number, answer?: Answer) {
    const date = addCalendarDays(toCalendarDate(server.clock.now()), daysFromToday);
    const { id: parcelId, status } = await this.parcel.getRow();
    const form = status === 'picked_up' ? { deliveryDate: date } : { pickupDate: date };
    const { id } = await server.app
      .get(ScheduleProposalsService)
      .proposeSchedule(this.getCallerId(role), parcelId, form);
    this.scheduleProposal = {
      id,
      recipient: role === 'sender' ? 'driver' : 'sender',
      pickupDate: form.pickupDate ?? this.expectedPickupDate!,
    };
    if (answer) {
      await this.answerScheduleProposal(answer);
    }
  }

  /** Answers the latest unanswered proposal, whatever has happened to it since. */
  answerProposal(answer: Answer) {
    return this.scheduleProposal
      ? this.answerScheduleProposal(answer)
      : this.answerPriceProposal(answer);
  }

  private async answerPriceProposal(status: Answer) {
    const proposal = this.priceProposal;
    this.priceProposal = undefined;
    if (proposal) {
      await server.app
        .get(NegotiationService)
        .answerPriceProposal(this.getCallerId('driver'), proposal, { status });
      this.expectedPriceCents =
        status === 'accepted' ? proposal.priceCents : this.expectedPriceCents;
    }
  }

  private async answerScheduleProposal(status: Answer) {
    const proposal = this.scheduleProposal;
    this.scheduleProposal = undefined;
    if (proposal) {
      await server.app
        .get(ScheduleProposalsService)
        .answerProposal(this.getCallerId(proposal.recipient), proposal.id, { status });
      this.expectedPickupDate =
        status === 'accepted' ? proposal.pickupDate : this.expectedPickupDate;
    }
  }

  private getCallerId(role: Role) {
    return this.parcel.actors[role].getCallerId();
  }
}
