import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';
import sharp from 'sharp';

import { addCalendarDays, toCalendarDate } from '../../src/common/calendar.js';
import type { HandoverAction } from '../../src/database/schema/handovers.js';
import type { OfferRow } from '../../src/database/schema/offers.js';
import type { ParcelRow } from '../../src/database/schema/parcels.js';
import type { PhotoPurpose } from '../../src/database/schema/photos.js';
import type { UserRow } from '../../src/database/schema/users.js';
import { CheckoutService } from '../../src/modules/checkout/checkout.service.js';
import { CompletionService } from '../../src/modules/completion/completion.service.js';
import { HandoverService } from '../../src/modules/handover/handover.service.js';
import { OffersService } from '../../src/modules/offers/offers.service.js';
import {
  type ParcelForm,
  parcelFormSchema,
} from '../../src/modules/parcels/parcel-form.schemas.js';
import { PostingService } from '../../src/modules/parcels/posting.service.js';
import { PhotosService } from '../../src/modules/photos/photos.service.js';
import type { Place } from '../../src/modules/places/places.schemas.js';
import { PlacesService } from '../../src/modules/places/places.service.js';
import { type ProfileForm, profileFormSchema } from '../../src/modules/users/users.schemas.js';
import { UsersService } from '../../src/modules/users/users.service.js';
import { createGatewayToken } from '../../test/support/fake-payment-gateway.js';
import type { LocalServer } from '../start-local-server.js';
import { getSeedItem, type ItemTitle } from './items.js';

const ADDRESS_LINES = [
  '14 rue Carnot',
  '7 rue de Paris',
  '22 avenue Jean-Jaurès',
  '3 place de la Mairie',
  '41 rue Victor-Hugo',
];
const DELIVERY_STATUSES = ['booked', 'picked_up', 'delivered', 'completed'] as const;

export interface Listing extends Partial<Pick<ParcelForm, 'urgent' | 'coverLevelCents'>> {
  title: ItemTitle;
  towns: readonly [pickup: string, drop: string];
  euros: number;
  pickup?: Partial<ParcelForm['pickup']>;
  /** The first and last day of the window, counted from today. */
  dayOffsets?: [number, number];
}

export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Acts as users would, through the real services. */
export class Seeder {
  private readonly imagesByTitle = new Map<string, Promise<Buffer>>();
  private userCount = 0;
  private stopCount = 0;

  constructor(readonly server: LocalServer) {}

  setMinutesAgo(minuteCount: number): void {
    this.server.clock.setTime(addMinutes(new Date(), -minuteCount));
  }

  advanceMinutes(minuteCount: number): void {
    this.server.clock.setTime(addMinutes(this.server.clock.now(), minuteCount));
  }

  /** The e-mail is the first name without accents, at hayon.test. */
  async createUser(displayName: string, profile: Partial<ProfileForm> = {}): Promise<UserRow> {
    const users = this.server.app.get(UsersService);
    const mailbox = displayName
      .normalize('NFD')
      .replace(/\p{M}| .*/gu, '')
      .toLowerCase();
    const { id } = await users.findOrCreateUser(`${mailbox}@hayon.test`, 'en');
    this.userCount += 1;
    // 06 39 98 is reserved for fiction.
    const phone = `063998${1000 + this.userCount * 117}`;
    return users.updateProfile(
      id,
      profileFormSchema.parse({ displayName, phone, accountType: 'individual', ...profile }),
    );
  }

  async uploadPhoto(ownerId: string, purpose: PhotoPurpose, title: string): Promise<string> {
    const { artName, hueDegrees } = getSeedItem(title);
    const image =
      this.imagesByTitle.get(title) ??
      sharp(`dev/seed/art/${artName}.svg`, { density: 160 })
        .modulate({ hue: hueDegrees })
        .jpeg({ quality: 95 })
        .toBuffer();
    this.imagesByTitle.set(title, image);
    return this.server.app.get(PhotosService).storePhoto(ownerId, purpose, await image);
  }

  async getTown(name: string): Promise<Place> {
    const {
      items: [town],
    } = await this.server.app.get(PlacesService).searchPlaces({ q: name, townsOnly: true });
    assert(town, `The gazetteer has no town named ${name}.`);
    return town;
  }

  async publishParcel(
    sender: UserRow,
    { title, towns, euros, pickup, dayOffsets = [0, 3], ...form }: Listing,
  ): Promise<ParcelRow> {
    const today = toCalendarDate(this.server.clock.now());
    return this.server.app.get(PostingService).publishParcel(
      sender.id,
      parcelFormSchema.parse({
        ...getSeedItem(title),
        photoIds: [await this.uploadPhoto(sender.id, 'parcel', title)],
        pickup: { ...(await this.buildStop(towns[0])), ...pickup },
        drop: await this.buildStop(towns[1]),
        windowStart: addCalendarDays(today, dayOffsets[0]),
        windowEnd: addCalendarDays(today, dayOffsets[1]),
        suggestedPriceCents: euros * 100,
        coverLevelCents: 15_000,
        ...form,
      }),
    );
  }

  sendOffer(
    driver: UserRow,
    parcel: ParcelRow,
    priceCents = parcel.suggestedPriceCents,
  ): Promise<OfferRow> {
    // The clock may have passed midnight since the parcel was published.
    const today = toCalendarDate(this.server.clock.now());
    const pickupDate = parcel.windowStart < today ? today : parcel.windowStart;
    return this.server.app
      .get(OffersService)
      .createOffer(driver.id, parcel.id, { priceCents, pickupDate });
  }

  /** Moves a published parcel through each status up to `finalStatus`, and advances the clock. */
  async advanceParcel(
    driver: UserRow,
    parcel: ParcelRow,
    finalStatus: (typeof DELIVERY_STATUSES)[number],
  ): Promise<void> {
    const { app } = this.server;
    const { id, senderId } = parcel;
    const steps = {
      booked: async (): Promise<void> => {
        await app
          .get(OffersService)
          .acceptOffer(senderId, (await this.sendOffer(driver, parcel)).id);
        await app
          .get(CheckoutService)
          .payForParcel(senderId, id, { cardToken: createGatewayToken(), saveCard: true });
      },
      picked_up: (): Promise<void> => this.submitHandover(driver, parcel, 'pickup'),
      delivered: (): Promise<void> => this.submitHandover(driver, parcel, 'delivery'),
      completed: (): Promise<void> => app.get(CompletionService).confirmDelivery(senderId, id),
    };
    for (const status of DELIVERY_STATUSES.slice(0, DELIVERY_STATUSES.indexOf(finalStatus) + 1)) {
      this.advanceMinutes(status === 'delivered' ? 20 + parcel.distanceKm : 37);
      await steps[status]();
    }
  }

  private async submitHandover(
    driver: UserRow,
    parcel: ParcelRow,
    action: HandoverAction,
  ): Promise<void> {
    await this.server.app.get(HandoverService).submitHandover(driver.id, parcel.id, {
      action,
      clientId: randomUUID(),
      code: action === 'pickup' ? parcel.pickupCode : parcel.deliveryCode,
      photoId: await this.uploadPhoto(driver.id, 'handover', parcel.title),
      deviceTime: this.server.clock.now(),
    });
  }

  private async buildStop(townName: string): Promise<object> {
    const index = this.stopCount;
    this.stopCount += 1;
    return {
      placeId: (await this.getTown(townName)).id,
      addressLine: pickCyclically(ADDRESS_LINES, index),
      floor: pickCyclically([0, 2, 0, 0, 1, 4, 0], index),
      hasLift: index % 2 === 0,
      hasCarryingHelp: index % 3 !== 0,
    };
  }
}
