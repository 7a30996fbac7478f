import { describe, expect, it } from 'vitest';

import { SMALL_VAN } from '../support/routes.js';
import { connectUser } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser, uploadPhoto } from '../support/users.js';

useTestServer();

function updateProfile(user: TestUser, changes: object = {}) {
  return user.put('/me/profile', {
    displayName: 'Camille R.',
    accountType: 'individual',
    phone: '06 39 98 12 34',
    ...changes,
  });
}

describe('phone', () => {
  it.each([
    ['06.39.98.12.34', '+33639981234'],
    ['+33 (0)6 39 98 12 34', '+33639981234'],
    ['+32 470 12 34 56', '+32470123456'],
  ])('stores %s as %s', async (phone, expectedPhone) => {
    expect((await updateProfile(await createUser(), { phone })).body.phone).toBe(expectedPhone);
  });

  it.each(['', '06 39', 'call me'])('refuses "%s"', async (phone) => {
    const { body } = await updateProfile(await createUser(), { phone });

    expect(body.fieldErrors).toEqual([{ field: 'phone', code: 'invalid_phone' }]);
  });
});

describe('display name', () => {
  it.each([
    ["<b>'; -- % =1+1 🚚", "<b>'; -- % =1+1 🚚"],
    ['Cam\0ille', 'Camille'],
    [' Camille\n\nR. ', 'Camille R.'],
  ])('stores %j as %j', async (displayName, expectedName) => {
    const { body } = await updateProfile(await createUser(), { displayName });

    expect(body.displayName).toBe(expectedName);
  });

  it('refuses a name that poses as Hayon', async () => {
    const { body } = await updateProfile(await createUser(), { displayName: 'Hayon support' });

    expect(body.fieldErrors).toEqual([{ field: 'displayName', code: 'reserved_name' }]);
  });

  it.each(['   ', '\u3164\u3164'])('refuses the blank name %j', async (displayName) => {
    const { body } = await updateProfile(await createUser(), { displayName });

    expect(body.fieldErrors).toEqual([{ field: 'displayName', code: 'too_short', limit: 2 }]);
  });
});

describe('company ID', () => {
  it('is refused under its field when invalid', async () => {
    const changes = { accountType: 'professional', companyId: 'pas de siret' };
    const { body } = await updateProfile(await createUser(), changes);

    expect(body.fieldErrors).toEqual([{ field: 'companyId', code: 'invalid_company_id' }]);
  });

  it.each([
    ['123 456 782', true],
    ['pas de siret', false],
    [null, false],
  ])('stored as %s sets hasProBadge to %s', async (companyId, hasProBadge) => {
    const user = await createUser({ accountType: 'professional', companyId });

    expect((await user.get(`/users/${user.id}`)).body).toMatchObject({ hasProBadge });
  });

  it.each([
    ['professional', '123 456 782', '123456782'],
    ['professional', '', null],
    ['individual', 'pas de siret', null],
  ])('of type %s stores "%s" as %s', async (accountType, companyId, expectedId) => {
    const { body } = await updateProfile(await createUser(), { accountType, companyId });

    expect(body.companyId).toBe(expectedId);
  });
});

describe('photo', () => {
  it("refuses another user's upload", async () => {
    const photoId = await uploadPhoto(await createUser(), 'avatar');

    expect((await updateProfile(await createUser(), { photoId })).body.code).toBe(
      'photo_not_found',
    );
  });

  it('is deleted when the user removes it', async () => {
    const user = await createUser();
    const photoId = await uploadPhoto(user, 'avatar');
    await updateProfile(user, { photoId }).expect(200);

    await updateProfile(user, { photoId: null }).expect(200);

    expect((await user.get(`/photos/${photoId}`)).status).toBe(404);
  });

  it('is kept when another field changes', async () => {
    const user = await createUser();
    const photoId = await uploadPhoto(user, 'avatar');
    await updateProfile(user, { photoId }).expect(200);

    await updateProfile(user, { photoId, displayName: 'Camille' }).expect(200);

    expect((await user.get(`/photos/${photoId}`)).status).toBe(200);
  });
});

describe('vehicle', () => {
  it('stores edited limits', async () => {
    const user = await createUser();

    expect((await user.put('/me/vehicle', { vehicle: SMALL_VAN })).body.vehicle).toEqual(SMALL_VAN);
  });

  it('is kept by a profile update that omits it', async () => {
    const user = await createUser();
    await updateProfile(user, { vehicle: SMALL_VAN });

    expect((await updateProfile(user)).body.vehicle).toEqual(SMALL_VAN);
  });

  it('can be removed', async () => {
    const user = await createUser();
    await updateProfile(user, { vehicle: SMALL_VAN });

    expect((await user.put('/me/vehicle', { vehicle: null })).body.vehicle).toBeNull();
  });

  it('is a conflict when another device has changed it', async () => {
    const user = await createUser();
    await user.put('/me/vehicle', { vehicle: SMALL_VAN }).expect(200);
    const form = { vehicle: { ...SMALL_VAN, maxLoadKg: 400 }, expectedVehicle: null };
    expect((await user.put('/me/vehicle', form)).body.code).toBe('conflict');
  });

  it('accepts a repeated save that expects the earlier vehicle', async () => {
    const user = await createUser();
    const form = { vehicle: { ...SMALL_VAN, plate: 'ab 123 cd' }, expectedVehicle: null };
    await user.put('/me/vehicle', form).expect(200);
    expect((await user.put('/me/vehicle', form)).status).toBe(200);
  });

  it('refuses a load above the limit', async () => {
    const { body } = await updateProfile(await createUser(), {
      vehicle: { ...SMALL_VAN, maxLoadKg: 3501 },
    });

    expect(body.fieldErrors).toEqual([
      { field: 'vehicle.maxLoadKg', code: 'too_large', limit: 3500 },
    ]);
  });
});

it.each(['email', 'phone', 'companyId'])('keeps %s out of the public profile', async (field) => {
  const [user, visitor] = [await createUser(), await createUser()];

  expect((await visitor.get(`/users/${user.id}`).expect(200)).body).not.toHaveProperty(field);
});

describe('a profile that another device has changed', () => {
  const form = { accountType: 'individual', phone: '0639980000', expectedVersion: 1 };

  it('refuses a save that expects the earlier version', async () => {
    const user = await createUser();
    await user.put('/me/profile', { ...form, displayName: 'Camille R.' }).expect(200);

    const { body } = await user.put('/me/profile', { ...form, displayName: 'Cam' });

    expect(body.code).toBe('conflict');
  });

  it('is announced to the open app', async () => {
    const user = await createUser();
    const { waitForPayload } = await connectUser(user);

    await user.put('/me/profile', { ...form, displayName: 'Camille R.' }).expect(200);

    expect(await waitForPayload('resource.changed')).toEqual({ resource: 'account', id: user.id });
  });
});
