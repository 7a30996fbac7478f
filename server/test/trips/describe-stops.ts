export function describeStops({ stops }: { stops: { action: string; townName: string }[] }) {
  return stops.map(({ action, townName }) => `${action} ${townName}`);
}
