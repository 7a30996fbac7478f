import { Module } from '@nestjs/common';

import { RoutingModule } from '../routing/routing.module.js';
import { DetoursService } from './detours.service.js';
import { RouteSearchService } from './route-search.service.js';
import { SearchController } from './search.controller.js';
import { SearchRepository } from './search.repository.js';
import { SearchService } from './search.service.js';

@Module({
  imports: [RoutingModule],
  controllers: [SearchController],
  providers: [DetoursService, RouteSearchService, SearchRepository, SearchService],
  exports: [DetoursService, RouteSearchService, SearchService],
})
export class SearchModule {}
