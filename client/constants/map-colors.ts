import { PALETTES } from './colors';

export interface MapColors {
  land: string;
  /** Land outside France. */
  foreignLand: string;
  builtArea: string;
  water: string;
  road: string;
  border: string;
  label: string;
  /** The corridor or the circle of a search. */
  areaFill: string;
  areaStroke: string;
  contextLine: string;
  routeLine: string;
  parcelLine: string;
  clusterHalo: string;
}

/** Muted, so that prices and routes are the only strong colours on the map. */
export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: {
    land: '#EEF1E8',
    foreignLand: '#E3E6DF',
    builtArea: '#E5E5DD',
    water: '#C5DCF2',
    road: '#FFFFFF',
    border: '#C0C6BE',
    label: PALETTES.light.muted,
    areaFill: 'rgba(30, 64, 175, 0.1)',
    areaStroke: 'rgba(30, 64, 175, 0.25)',
    contextLine: 'rgba(30, 64, 175, 0.28)',
    routeLine: PALETTES.light.tones.driver.text,
    parcelLine: PALETTES.light.tones.sender.text,
    clusterHalo: 'rgba(30, 64, 175, 0.2)',
  },
  dark: {
    land: '#161F2D',
    foreignLand: '#0F1622',
    builtArea: '#212B3B',
    water: '#0E2442',
    road: '#2B3647',
    border: '#3B4657',
    label: PALETTES.dark.muted,
    areaFill: 'rgba(96, 165, 250, 0.13)',
    areaStroke: 'rgba(147, 197, 253, 0.3)',
    contextLine: 'rgba(147, 197, 253, 0.3)',
    routeLine: PALETTES.dark.tones.driver.text,
    parcelLine: PALETTES.dark.tones.sender.text,
    clusterHalo: 'rgba(96, 165, 250, 0.28)',
  },
};

export const MARKER_SHADOW = '0 1px 4px rgba(17, 24, 39, 0.3)';
