import { Controller, Get } from '@nestjs/common';
import { and, desc, eq, gte } from 'drizzle-orm';

import { Public } from '../src/common/route.decorators.js';
import { Database } from '../src/database/database.js';
import { places } from '../src/database/schema/places.js';
import type { Road } from '../src/modules/routing/network/road-table.js';
import { RoutingService } from '../src/modules/routing/routing.service.js';

const MIN_POPULATION = 1000;

interface Town {
  name: string;
  population: number;
  latitude: number;
  longitude: number;
}

type Line = [longitude: number, latitude: number][];

/** Supplies the labels and the roads of the browser preview's map. */
@Public()
@Controller('dev')
export class PreviewMapController {
  constructor(
    private readonly database: Database,
    private readonly routing: RoutingService,
  ) {}

  /** The communes that have an exact position, largest first. */
  @Get('towns')
  listTowns(): Promise<Town[]> {
    const { townName: name, population, latitude, longitude } = places;
    return this.database.executor
      .select({ name, population, latitude, longitude })
      .from(places)
      .where(
        and(
          eq(places.id, places.communeCode),
          eq(places.isApproximate, false),
          gte(population, MIN_POPULATION),
        ),
      )
      .orderBy(desc(population), places.id);
  }

  @Get('roads')
  listRoads(): Record<'motorways' | 'mainRoads', Line[]> {
    const roads = this.routing.listRoads().filter((road) => road.roadClass !== 'ferry');
    return {
      motorways: roads.filter(isMotorway).map(toLine),
      mainRoads: roads.filter((road) => !isMotorway(road)).map(toLine),
    };
  }
}

function isMotorway(road: Road): boolean {
  return road.name.startsWith('A');
}

function toLine({ towns }: Road): Line {
  return towns.map(({ latitude, longitude }) => [longitude, latitude]);
}
