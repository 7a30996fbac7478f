import type { Coordinates } from '@api/types.gen';
import { projectPosition } from '@/lib/mercator';
import { measureNumberMarker } from './MarkerViews';

export interface NumberedStop {
  position: Coordinates;
  number: number;
}

interface StopGroup {
  position: Coordinates;
  numbers: number[];
}

/** Markers can overlap by this many points without hiding a digit. */
const MAX_OVERLAP = 6;

/** Merges the stops whose markers would hide each other at `zoom`. A group is at its first stop. */
export function groupStops(
  stops: NumberedStop[],
  zoom: number,
): { position: Coordinates; label: string }[] {
  return stops
    .map(({ position, number }) => ({ position, numbers: [number] }))
    .reduce<StopGroup[]>((groups, group) => addGroup(groups, group, zoom), [])
    .map(({ position, numbers }) => ({ position, label: formatNumbers(numbers) }));
}

function addGroup(groups: StopGroup[], group: StopGroup, zoom: number): StopGroup[] {
  const overlappedGroup = groups.find((other) => areOverlapping(group, other, zoom));
  if (!overlappedGroup) {
    return [...groups, group];
  }
  // The merged label is wider, so it can overlap another group.
  return addGroup(
    groups.filter((other) => other !== overlappedGroup),
    { ...overlappedGroup, numbers: [...overlappedGroup.numbers, ...group.numbers] },
    zoom,
  );
}

function areOverlapping(first: StopGroup, second: StopGroup, zoom: number): boolean {
  const firstPoint = projectPosition(first.position);
  const secondPoint = projectPosition(second.position);
  const firstSize = measureNumberMarker(formatNumbers(first.numbers));
  const secondSize = measureNumberMarker(formatNumbers(second.numbers));
  const distanceX = Math.abs(firstPoint.x - secondPoint.x) * 2 ** zoom;
  const distanceY = Math.abs(firstPoint.y - secondPoint.y) * 2 ** zoom;
  return (
    distanceX < (firstSize.width + secondSize.width) / 2 - MAX_OVERLAP &&
    distanceY < firstSize.height - MAX_OVERLAP
  );
}

/** `[1, 2, 3, 6]` gives "1–3, 6". */
function formatNumbers(numbers: number[]): string {
  const sortedNumbers = [...numbers].sort((first, second) => first - second);
  const starts = sortedNumbers.filter((number) => !numbers.includes(number - 1));
  const ends = sortedNumbers.filter((number) => !numbers.includes(number + 1));
  return starts
    .map((start, index) => (start === ends[index] ? start : `${start}–${ends[index]}`))
    .join(', ');
}
