import { Controller, Get, Query } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import { Returns } from '../../common/route.decorators.js';
import {
  type Place,
  placePageSchema,
  type PlaceQuery,
  placeQuerySchema,
} from './places.schemas.js';
import { PlacesService } from './places.service.js';

@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @Returns(placePageSchema)
  async searchPlaces(@Query({ schema: placeQuerySchema }) query: PlaceQuery): Promise<Page<Place>> {
    return { items: await this.places.searchPlaces(query), nextCursor: null };
  }
}
