import { Body, Controller, Delete, Get, Put } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns, ReturnsNothing } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type SavedAddress,
  type SavedAddressForm,
  savedAddressFormSchema,
  savedAddressPageSchema,
  savedAddressSchema,
} from './addresses.schemas.js';
import { AddressesService } from './addresses.service.js';

@Controller('saved-addresses')
export class AddressesController {
  constructor(private readonly addresses: AddressesService) {}

  @Get()
  @Returns(savedAddressPageSchema)
  async listSavedAddresses(@CurrentUser() user: UserRow): Promise<Page<SavedAddress>> {
    return { items: await this.addresses.listAddresses(user.id), nextCursor: null };
  }

  @Put(':addressId')
  @Returns(savedAddressSchema)
  saveAddress(
    @CurrentUser() user: UserRow,
    @IdParam('addressId') addressId: string,
    @Body({ schema: savedAddressFormSchema }) form: SavedAddressForm,
  ): Promise<SavedAddress> {
    return this.addresses.saveAddress(user.id, addressId, form);
  }

  @Delete(':addressId')
  @ReturnsNothing()
  deleteSavedAddress(
    @CurrentUser() user: UserRow,
    @IdParam('addressId') addressId: string,
  ): Promise<void> {
    return this.addresses.deleteAddress(user.id, addressId);
  }
}
