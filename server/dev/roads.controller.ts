import { Controller, Get } from '@nestjs/common';

import { Public } from '../src/common/route.decorators.js';
import type { Road } from '../src/modules/routing/network/road-table.js';
import { RoutingService } from '../src/modules/routing/routing.service.js';

type Line = [longitude: number, latitude: number][];

/** Supplies the roads of the browser preview's map. */
@Public()
@Controller('dev/roads')
export class RoadsController {
  constructor(private readonly routing: RoutingService) {}

  @Get()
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
