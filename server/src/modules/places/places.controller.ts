import { Controller, Get, Query } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { Returns } from '../../common/route.decorators.js';
import {
  type PlacePage,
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
  searchPlaces(@Query({ schema: placeQuerySchema }) query: PlaceQuery): Promise<PlacePage> {
    return this.places.searchPlaces(query);
  }
}
