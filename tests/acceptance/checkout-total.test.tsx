import { screen } from '@testing-library/react-native';

import { createReservedParcel } from '../support/api';
import { openCheckout } from '../support/shipment-interactions';

it('totals 60 + 9 + 17 = 86 € for a 60 € offer with 1,000 € of cover', async () => {
  const form = { suggestedPriceCents: 6000, coverLevelCents: 100_000 } as const;
  await openCheckout(await createReservedParcel({ form }));

  expect(screen.getByLabelText('Delivery: 60.00 €')).toBeOnTheScreen();
  expect(screen.getByLabelText('Service fee: 9.00 €')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cover up to 1,000 €: 17.00 €')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: 86.00 €')).toBeOnTheScreen();
});
