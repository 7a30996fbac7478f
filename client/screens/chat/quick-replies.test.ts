import { listQuickReplies } from './quick-replies';

const BOOKED_DRIVER = {
  role: 'driver',
  status: 'booked',
  isBookedDriver: true,
  hasOffer: true,
} as const;

it('lets the booked driver say that they are on their way', () => {
  expect(listQuickReplies(BOOKED_DRIVER)).toContain('onMyWay');
});

it('lets the sender ask for the arrival time', () => {
  expect(listQuickReplies({ ...BOOKED_DRIVER, role: 'sender' })).toContain('arrivalTime');
});

it('has none for a driver who was not booked', () => {
  expect(listQuickReplies({ ...BOOKED_DRIVER, isBookedDriver: false })).toEqual([]);
});

it('stops asking whether the parcel is available once the driver has offered', () => {
  const replies = listQuickReplies({
    ...BOOKED_DRIVER,
    status: 'published',
    isBookedDriver: false,
  });

  expect(replies).not.toContain('stillAvailable');
});
