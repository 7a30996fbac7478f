import { type DynamicModule, Module } from '@nestjs/common';

import { AuthModule } from '../src/modules/auth/auth.module.js';
import { GatewayModule } from '../src/modules/gateway/gateway.module.js';
import { JobsModule } from '../src/modules/jobs/jobs.module.js';
import { RoutingModule } from '../src/modules/routing/routing.module.js';
import { FakePaymentGateway } from '../test/support/fake-payment-gateway.js';
import { AdjustableClock } from './adjustable-clock.js';
import { DevController } from './dev.controller.js';
import { DueWorkService } from './due-work.service.js';
import { FakeGatewayController } from './fake-gateway.controller.js';
import { FakePushSender } from './fake-push-sender.js';
import { PreviewMapController } from './preview-map.controller.js';
import { SmtpInbox } from './smtp-inbox.js';

export interface StandIns {
  clock: AdjustableClock;
  inbox: SmtpInbox;
  pushSender: FakePushSender;
  paymentGateway: FakePaymentGateway;
}

/** The routes under `/dev`. */
@Module({
  imports: [AuthModule, GatewayModule, JobsModule, RoutingModule],
  controllers: [DevController, FakeGatewayController, PreviewMapController],
  providers: [DueWorkService],
})
export class DevModule {
  static register(standIns: StandIns): DynamicModule {
    return {
      module: DevModule,
      providers: [
        { provide: AdjustableClock, useValue: standIns.clock },
        { provide: SmtpInbox, useValue: standIns.inbox },
        { provide: FakePushSender, useValue: standIns.pushSender },
        { provide: FakePaymentGateway, useValue: standIns.paymentGateway },
      ],
    };
  }
}
