import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns';

import { toCalendarDate } from '../../common/calendar.js';
import { formatEuros } from '../../common/locale.js';
import { Database } from '../../database/database.js';
import { Mailer } from '../../integrations/mail/mailer.js';
import { renderMail } from '../../integrations/mail/render-mail.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { getPeriodDates } from './statement.js';
import { STATEMENT_TEXTS } from './statement-texts.js';
import { StatementsRepository } from './statements.repository.js';
import { StatementsService } from './statements.service.js';

/** The mailing starts at this hour of 1 January, or at any later time in January after an outage. */
const START_HOUR = 8;

interface StatementMail {
  userId: string;
  year: number;
}

/** E-mails last year's statement to everyone who earned in it. */
@Injectable()
export class StatementMailingService implements OnModuleInit {
  private readonly mailQueue: JobQueue<StatementMail>;

  constructor(
    private readonly statements: StatementsService,
    private readonly repository: StatementsRepository,
    private readonly users: UsersRepository,
    private readonly mailer: Mailer,
    private readonly deadlines: DeadlinesService,
    private readonly database: Database,
    jobs: JobsService,
  ) {
    this.mailQueue = jobs.createQueue({
      name: 'send_yearly_statement',
      runner: 'background',
      handleJob: (mail) => this.sendStatement(mail),
    });
  }

  onModuleInit(): void {
    this.deadlines.registerDeadline({
      name: 'mail_yearly_statements',
      findOverdueIds: (now) => this.findUnmailedYears(now),
      processOverdue: (year) => this.enqueueMails(Number(year)),
    });
  }

  private async findUnmailedYears(now: Date): Promise<string[]> {
    const [year, month] = toCalendarDate(subHours(now, START_HOUR)).split('-');
    const lastYear = Number(year) - 1;
    const isDue = month === '01' && !(await this.repository.hasMailing(lastYear));
    return isDue ? [String(lastYear)] : [];
  }

  private enqueueMails(year: number): Promise<void> {
    return this.database.runInTransaction(async () => {
      if (await this.repository.insertMailing(year)) {
        const userIds = await this.repository.listEarnerIds(getPeriodDates(String(year)));
        const mails = userIds.map((userId) => ({ userId, year }));
        await this.mailQueue.enqueueJobs(mails, { priority: 'low' });
      }
    });
  }

  private async sendStatement({ userId, year }: StatementMail): Promise<void> {
    const user = await this.users.getUser(userId);
    const { email, locale } = user;
    if (email === null) {
      return;
    }
    const texts = STATEMENT_TEXTS[locale];
    const { earnedCents } = await this.statements.getYearlyEarnings(userId, year);
    const subject = texts.createMailSubject(year);
    const body = `${texts.createMailBody(year, formatEuros(earnedCents, locale))}\n\n${texts.taxNotice}`;
    await this.mailer.sendMail({
      ...renderMail({ to: email, locale, subject, heading: subject, body }),
      attachments: [await this.statements.renderStatement(user, String(year), 'pdf')],
    });
  }
}
