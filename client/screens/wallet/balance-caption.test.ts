import { TRANSLATORS } from '@/i18n/translate';
import { createFormatters } from '@/lib/formatters';
import { type BalanceState, getBalanceCaption } from './balance-caption';

const WALLET: BalanceState = {
  balanceCents: 10_500,
  transferableCents: 10_500,
  withholdingReason: null,
  nextPayoutAt: '2027-03-09T08:00:00',
  payoutAccount: { last4: '0189', usableFrom: '2027-03-10T09:00:00', isWorking: true },
};

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-03-08T09:00:00') }));
afterAll(() => jest.useRealTimers());

it.each<[string, Partial<BalanceState>, RegExp]>([
  ["tomorrow's payout", {}, /0189 tomorrow$/],
  ["today's payout", { nextPayoutAt: '2027-03-08T23:30:00' }, /0189 today$/],
  ['an empty wallet', { balanceCents: 0, nextPayoutAt: null }, /^What you earn goes to/],
  ['a missing account', { withholdingReason: 'no_payout_account', payoutAccount: null }, /^Held/],
  ['the end of a hold', { withholdingReason: 'account_changed' }, /Wed 10 March, 09:00/],
  ['a refused payout', { withholdingReason: 'payout_refused' }, /paused/],
  ['a suspension', { withholdingReason: 'account_suspended' }, /on hold/],
  ['a pending identity check', { withholdingReason: 'verification_pending' }, /verified/],
  [
    'the charged-back part',
    { withholdingReason: 'chargeback_open', transferableCents: 4500 },
    /^60\.00\s€/,
  ],
  [
    'the uncaptured part',
    { withholdingReason: 'payment_not_captured', transferableCents: 4500 },
    /^60\.00\s€/,
  ],
])('describes %s', (_, changes, expectedCaption) => {
  const caption = getBalanceCaption(
    { ...WALLET, ...changes },
    TRANSLATORS.en,
    createFormatters('en'),
  );

  expect(caption).toMatch(expectedCaption);
});
