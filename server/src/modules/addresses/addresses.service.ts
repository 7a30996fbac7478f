import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { SavedAddressRow } from '../../database/schema/addresses.js';
import { getApproximatePosition, toStopForm } from '../parcels/parcel-form.js';
import { isSameAddress } from '../parcels/rules/stops.js';
import { StopsService } from '../parcels/stops.service.js';
import { PlacesService } from '../places/places.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersService } from '../users/users.service.js';
import { AddressesRepository } from './addresses.repository.js';
import type { SavedAddress, SavedAddressForm } from './addresses.schemas.js';

const MAX_ADDRESS_COUNT = 50;

@Injectable()
export class AddressesService {
  constructor(
    private readonly repository: AddressesRepository,
    private readonly stops: StopsService,
    private readonly places: PlacesService,
    private readonly users: UsersService,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
  ) {}

  async listAddresses(userId: string): Promise<SavedAddress[]> {
    return (await this.repository.listAddresses(userId)).map(toSavedAddress);
  }

  saveAddress(userId: string, addressId: string, form: SavedAddressForm): Promise<SavedAddress> {
    return this.database.runInTransaction(async () => {
      await this.users.lockExistingUser(userId);
      const rows = await this.repository.listAddresses(userId);
      const currentRow = rows.find(({ id }) => id === addressId);
      if (currentRow && matchesForm(currentRow, form)) {
        return toSavedAddress(currentRow);
      }
      if (currentRow) {
        assertExpected('version', form.expectedVersion, currentRow.version);
      } else if (rows.length >= MAX_ADDRESS_COUNT) {
        throw new ApiError(
          'address_limit_reached',
          `User ${userId} already has ${MAX_ADDRESS_COUNT} saved addresses.`,
        );
      }

      const stop = await this.stops.resolveStop('stop', form.stop, currentRow?.stop);
      if (rows.some((row) => row !== currentRow && isSameAddress(row.stop, stop))) {
        throw createValidationError([{ field: 'stop.addressLine', code: 'address_already_saved' }]);
      }
      const savedRow = await this.repository.upsertAddress({
        id: addressId,
        userId,
        version: (currentRow?.version ?? 0) + 1,
        name: form.name,
        stop,
        approximatePosition: getApproximatePosition(
          stop,
          await this.places.findPlace(stop.placeId),
        ),
      });
      if (!savedRow) {
        throw createNotFoundError('Saved address', addressId);
      }
      await this.realtime.publishChange({ resource: 'address', id: addressId }, [userId]);
      return toSavedAddress(savedRow);
    });
  }

  async deleteAddress(userId: string, addressId: string): Promise<void> {
    if (await this.repository.deleteAddress(userId, addressId)) {
      await this.realtime.publishChange({ resource: 'address', id: addressId }, [userId]);
    }
  }
}

function matchesForm(row: SavedAddressRow, form: SavedAddressForm): boolean {
  return row.name === form.name && isDeepStrictEqual(toStopForm(row.stop), form.stop);
}

function toSavedAddress(row: SavedAddressRow): SavedAddress {
  const { id, version, name, stop, approximatePosition } = row;
  return { id, version, name, stop: { ...stop, pin: toStopForm(stop).pin, approximatePosition } };
}
