import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { openConversation } from '../support/chat.js';
import { createBookedParcel, getShipment, submitHandover } from '../support/parcels.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';

useTestServer();

describe('a pickup that is received five hours after its entry', () => {
  async function submitLatePickup() {
    const booking = await createBookedParcel();
    const deviceTime = addMinutes(server.clock.now(), 1).toISOString();
    await advanceClock({ hours: 5, minutes: 1 });
    await submitHandover(booking, 'pickup', { deviceTime });
    return { booking, deviceTime };
  }

  it("has both times in the parcel's history", async () => {
    const { booking, deviceTime } = await submitLatePickup();
    expect((await getShipment(booking)).events.at(-1)).toMatchObject({
      occurredAt: deviceTime,
      createdAt: server.clock.now().toISOString(),
    });
  });

  it('has the time of its entry in the chat', async () => {
    const {
      booking: { driver, parcelId },
      deviceTime,
    } = await submitLatePickup();
    const { body } = await driver.get(
      `/conversations/${await openConversation(driver, parcelId)}/messages`,
    );
    expect(body.items[0]).toMatchObject({
      event: 'picked_up',
      details: { occurredAt: deviceTime },
    });
  });
});
