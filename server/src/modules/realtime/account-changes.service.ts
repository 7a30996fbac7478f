import { Injectable, type OnModuleInit } from '@nestjs/common';

import { UsersService } from '../users/users.service.js';
import { RealtimeService } from './realtime.service.js';

/** Tells a user's other devices when one of them changes the account. */
@Injectable()
export class AccountChangesService implements OnModuleInit {
  constructor(
    private readonly users: UsersService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.users.accountListeners.addListener(({ id }) =>
      this.realtime.publishChange({ resource: 'account', id }, [id]),
    );
  }
}
