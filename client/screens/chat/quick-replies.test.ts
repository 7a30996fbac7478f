import { listQuickReplies } from './quick-replies';

it('lets the booked driver say that they are on their way', () => {
  expect(listQuickReplies({ role: 'driver', status: 'booked', isBookedDriver: true })).toContain(
    'onMyWay',
  );
});

it('lets the sender ask for the arrival time', () => {
  expect(listQuickReplies({ role: 'sender', status: 'picked_up', isBookedDriver: true })).toContain(
    'arrivalTime',
  );
});

it('has none for a driver who was not booked', () => {
  expect(listQuickReplies({ role: 'driver', status: 'booked', isBookedDriver: false })).toEqual([]);
});
