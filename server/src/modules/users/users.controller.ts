import { Body, Controller, Get, Put } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow, Vehicle } from '../../database/schema/users.js';
import {
  type Account,
  accountSchema,
  type LocaleForm,
  localeFormSchema,
  type ProfileForm,
  profileFormSchema,
  type PublicProfile,
  publicProfileSchema,
  type VehicleForm,
  vehicleFormSchema,
  vehiclePageSchema,
} from './users.schemas.js';
import { UsersService } from './users.service.js';
import { toAccount } from './users.views.js';
import { DEFAULT_VEHICLES } from './vehicles.js';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('me')
  @Returns(accountSchema)
  getAccount(@CurrentUser() user: UserRow): Account {
    return toAccount(user);
  }

  @Put('me/profile')
  @Returns(accountSchema)
  async updateProfile(
    @CurrentUser() user: UserRow,
    @Body({ schema: profileFormSchema }) form: ProfileForm,
  ): Promise<Account> {
    return toAccount(await this.users.updateProfile(user.id, form));
  }

  @Put('me/vehicle')
  @Returns(accountSchema)
  async updateVehicle(
    @CurrentUser() user: UserRow,
    @Body({ schema: vehicleFormSchema }) form: VehicleForm,
  ): Promise<Account> {
    return toAccount(await this.users.updateVehicle(user.id, form));
  }

  @Put('me/locale')
  @Returns(accountSchema)
  async updateLocale(
    @CurrentUser() user: UserRow,
    @Body({ schema: localeFormSchema }) form: LocaleForm,
  ): Promise<Account> {
    return toAccount(await this.users.updateLocale(user.id, form));
  }

  @Get('users/:userId')
  @Returns(publicProfileSchema)
  getPublicProfile(
    @CurrentUser() viewer: UserRow,
    @IdParam('userId') userId: string,
  ): Promise<PublicProfile> {
    return this.users.getPublicProfile(viewer.id, userId);
  }

  @Get('vehicle-defaults')
  @Returns(vehiclePageSchema)
  listDefaultVehicles(): Page<Vehicle> {
    return { items: DEFAULT_VEHICLES, nextCursor: null };
  }
}
