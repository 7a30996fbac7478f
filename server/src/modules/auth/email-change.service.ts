import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import type { Session } from '../../common/route.decorators.js';
import { ServerConfig } from '../../config/server-config.js';
import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { Mailer } from '../../integrations/mail/mailer.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { UsersService } from '../users/users.service.js';
import { getUserEmail } from '../users/users.views.js';
import { createEmailChangeMail, type EmailChangeNotice } from './auth.mails.js';
import type { EmailChange } from './auth.schemas.js';
import { type CodeContext, EmailCodesService } from './email-codes.service.js';

/** Looks the new address up only once its code is proven, so no answer reveals who has an account. */
@Injectable()
export class EmailChangeService {
  private readonly notices: JobQueue<EmailChangeNotice>;

  constructor(
    private readonly codes: EmailCodesService,
    private readonly users: UsersService,
    private readonly database: Database,
    config: ServerConfig,
    mailer: Mailer,
    jobs: JobsService,
  ) {
    this.notices = jobs.createQueue({
      name: 'send_email_change_notice',
      handleJob: (notice) => mailer.sendMail(createEmailChangeMail(notice, config.operator.email)),
    });
  }

  async sendCode(session: Session, email: string, ipAddress: string): Promise<void> {
    assertNotSuspended(session.user);
    if (email === session.user.email) {
      throw createValidationError([{ field: 'email', code: 'same_email' }]);
    }
    await this.codes.sendCode(buildCodeContext(session, email, ipAddress));
  }

  async changeEmail(
    session: Session,
    { email, code }: EmailChange,
    ipAddress: string,
  ): Promise<UserRow> {
    if (email === session.user.email) {
      return session.user;
    }
    await this.codes.consumeCode(buildCodeContext(session, email, ipAddress), code);
    return this.database.runInTransaction(async () => {
      const user = await this.users.lockExistingUser(session.user.id);
      assertNotSuspended(user);
      await this.notices.enqueueJobs([
        { previousEmail: getUserEmail(user), newEmail: email, locale: user.locale },
      ]);
      return this.users.setEmail(user.id, email);
    });
  }
}

function buildCodeContext({ id, user }: Session, email: string, ipAddress: string): CodeContext {
  return { purpose: 'new_email', email, locale: user.locale, sessionId: id, ipAddress };
}

/** A suspended user could otherwise free their address and sign up with it again. */
function assertNotSuspended(user: UserRow): void {
  if (user.suspendedAt) {
    throw new ApiError('account_suspended', `User ${user.id} is suspended.`);
  }
}
