import type { Locale, LocalizedText } from '../../common/locale.js';
import type { ScheduleProposalRow } from '../../database/schema/proposals.js';
import type { Schedule } from '../../database/schema/schedule.js';
import type { Notification } from '../notifications/notification.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { getDriverRecipient, getSenderRecipient } from '../parcels/parcels.notifications.js';
import { formatDelivery, formatSchedule } from '../parcels/schedule-texts.js';

export interface ProposalWithParcel {
  proposal: ScheduleProposalRow;
  parcel: BookedParcel;
}

const TITLES = {
  bySender: { en: 'The sender asks for another date', fr: 'L’expéditeur propose une autre date' },
  byDriver: {
    en: 'Your driver asks for another date',
    fr: 'Votre conducteur propose une autre date',
  },
  accepted: { en: 'New date agreed', fr: 'Nouvelle date confirmée' },
  declined: { en: 'The date stays as booked', fr: 'La date prévue est maintenue' },
};

export function createProposalNotifications({
  proposal,
  parcel,
}: ProposalWithParcel): Notification[] {
  const isFromSender = proposal.proposerId === parcel.senderId;
  const proposer = isFromSender ? getSenderRecipient(parcel) : getDriverRecipient(parcel);
  const counterpart = isFromSender ? getDriverRecipient(parcel) : getSenderRecipient(parcel);
  switch (proposal.status) {
    case 'open': {
      const title = isFromSender ? TITLES.bySender : TITLES.byDriver;
      return [{ ...counterpart, texts: createTexts(title, parcel, proposal.schedule) }];
    }
    case 'accepted': {
      const texts = createTexts(TITLES.accepted, parcel, proposal.schedule);
      return [
        { ...proposer, texts, isEmailed: true },
        { ...counterpart, texts, isEmailOnly: true },
      ];
    }
    case 'declined':
      return [{ ...proposer, texts: createTexts(TITLES.declined, parcel, parcel) }];
    case 'withdrawn':
      return [{ ...counterpart, texts: createTexts(TITLES.declined, parcel, parcel) }];
    case 'lapsed':
      return [];
  }
}

function createTexts(
  title: LocalizedText,
  parcel: BookedParcel,
  schedule: Schedule,
): Notification['texts'] {
  const formatRemainingStops = (locale: Locale): string =>
    parcel.status === 'picked_up'
      ? formatDelivery(schedule, locale)
      : formatSchedule(schedule, locale);
  return {
    en: { title: title.en, body: `“${parcel.title}”. ${formatRemainingStops('en')}` },
    fr: { title: title.fr, body: `«\u00A0${parcel.title}\u00A0». ${formatRemainingStops('fr')}` },
  };
}
