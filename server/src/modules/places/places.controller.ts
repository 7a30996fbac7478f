import { Controller, Get, Query } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import type { Page } from '../../common/pagination.js';
import { Returns } from '../../common/route.decorators.js';
import {
  type Place,
  placePageSchema,
  type PlaceQuery,
  placeQuerySchema,
} from './places.schemas.js';
import { PlacesService } from './places.service.js';

@LimitedAs('computation')
@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @Returns(placePageSchema)
  async searchPlaces(@Query({ schema: placeQuerySchema }) query: PlaceQuery): Promise<Page<Place>> {
    return { items: await this.places.searchPlaces(query), nextCursor: null };
  }
}
