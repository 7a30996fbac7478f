import { listAdjacentPairs } from '../../common/arrays.js';
import type { Database } from '../../database/database.js';
import { ALERT_CELL_SIZE_KM } from '../../database/grid.js';
import type { AlertRow, RouteEnd } from '../../database/schema/alerts.js';
import type { RoutingService } from '../routing/routing.service.js';
import { createCorridor, type RouteCorridor } from '../search/corridor.js';
import { mapCorridorCells } from '../search/grid-cells.js';
import { AlertsRepository } from './alerts.repository.js';

export type AlertRoute = Pick<AlertRow, 'origin' | 'stops' | 'destination' | 'corridorKm'>;

const UPGRADE_BATCH_SIZE = 1000;

export function listWaypoints({ origin, stops, destination }: AlertRoute): RouteEnd[] {
  return [origin, ...stops, destination];
}

/** A stored alert with an end that no road reaches keeps matching along its straight line. */
export function computeRouteColumns(
  routing: RoutingService,
  alert: AlertRoute,
): RouteCorridor & Pick<AlertRow, 'cellIds'> {
  const waypoints = listWaypoints(alert);
  const route = waypoints.some((waypoint) => routing.findAccessError(waypoint))
    ? { path: [], legs: listAdjacentPairs(waypoints).map((ends) => routing.getLeg(...ends)) }
    : routing.getRoute(waypoints);
  const corridor = createCorridor(waypoints, route, alert.corridorKm);
  return { ...corridor, cellIds: [...mapCorridorCells(corridor, ALERT_CELL_SIZE_KM).keys()] };
}

/** Routes again each alert that was saved on another road network, or before there was one. */
export async function routeStoredAlerts(
  database: Database,
  routing: RoutingService,
): Promise<void> {
  const repository = new AlertsRepository(database);
  const networkVersion = routing.computeNetworkVersion();
  for (;;) {
    const alerts = await repository.listOutdatedAlerts(networkVersion, UPGRADE_BATCH_SIZE);
    if (alerts.length === 0) {
      return;
    }
    await database.runInTransaction(async () => {
      for (const alert of alerts) {
        await repository.updateAlert(alert.id, {
          ...computeRouteColumns(routing, alert),
          networkVersion,
        });
      }
    });
  }
}
