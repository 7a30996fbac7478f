import { Body, Controller, Get, Post } from '@nestjs/common';

import {
  AllowsUnverifiedAgent,
  CurrentSession,
  Returns,
  ReturnsNothing,
  type Session,
} from '../../common/route.decorators.js';
import { type CodeForm, codeFormSchema } from '../auth/auth.schemas.js';
import { type SecondFactor, secondFactorSchema } from './second-factor.schemas.js';
import { SecondFactorService } from './second-factor.service.js';

@AllowsUnverifiedAgent()
@Controller('agent/second-factor')
export class SecondFactorController {
  constructor(private readonly secondFactor: SecondFactorService) {}

  @Get()
  @Returns(secondFactorSchema)
  getSecondFactor(@CurrentSession() session: Session): Promise<SecondFactor> {
    return this.secondFactor.getSecondFactor(session);
  }

  @Post('verify')
  @ReturnsNothing()
  verifySecondFactor(
    @CurrentSession() session: Session,
    @Body({ schema: codeFormSchema }) { code }: CodeForm,
  ): Promise<void> {
    return this.secondFactor.verifyCode(session, code);
  }
}
