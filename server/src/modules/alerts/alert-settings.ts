import { isDeepStrictEqual } from 'node:util';

import type { AlertRow } from '../../database/schema/alerts.js';
import type { AlertForm, AlertSettings } from './alerts.schemas.js';

const DEFAULT_SETTINGS = { stops: [], date: null, fitsVehicle: false, isVisibleToSenders: false };
const TRIP_FIELDS = ['origin', 'stops', 'destination', 'corridorKm', 'weekdays', 'date'] as const;

export function toAlertSettings(alert: AlertRow): AlertSettings {
  return {
    origin: alert.origin,
    stops: alert.stops,
    destination: alert.destination,
    corridorKm: alert.corridorKm,
    weekdays: alert.weekdays,
    date: alert.date,
    fitsVehicle: alert.fitsVehicle,
    isVisibleToSenders: alert.publicRoute !== null,
    active: alert.active,
  };
}

/** Fills the fields that `form` omits from `storedAlert`, or with their defaults. */
export function resolveAlertSettings(form: AlertForm, storedAlert?: AlertRow): AlertSettings {
  const settings = { ...(storedAlert ? toAlertSettings(storedAlert) : DEFAULT_SETTINGS), ...form };
  return settings.date ? { ...settings, weekdays: [] } : settings;
}

export function isSameTrip(alert: AlertRow, settings: AlertSettings): boolean {
  return TRIP_FIELDS.every((field) => isDeepStrictEqual(alert[field], settings[field]));
}
