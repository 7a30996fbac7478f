import type { Role } from './access-table.js';
import { PRIVATE_VALUES, type Scenario, type ScenarioName } from './scenarios.js';

const IN_PROGRESS_SCENARIOS: ScenarioName[] = [
  'booked',
  'codeLocked',
  'onTheWay',
  'pickedUp',
  'delivered',
  'disputed',
];

/** Lists the values of `scenario` that `role` must never receive. */
export function listForbiddenValues(role: Role, scenarioName: ScenarioName, scenario: Scenario) {
  const { stranger, sender, driver, agent } = scenario;
  const { senderPhone, driverPhone, driverPlate, driverPosition, codes, ...stops } = PRIVATE_VALUES;
  const stopValues = Object.values(stops).flatMap((stop) => Object.values(stop).map(String));
  const bookedParties: Role[] = IN_PROGRESS_SCENARIOS.includes(scenarioName)
    ? ['sender', 'driver']
    : [];
  const rules: { values: string[]; readers: Role[] }[] = [
    { values: [sender.email], readers: ['sender', 'agent'] },
    { values: [driver.email], readers: ['driver', 'agent'] },
    { values: [senderPhone, ...stopValues], readers: ['sender', 'agent', ...bookedParties] },
    { values: [driverPhone, driverPlate], readers: ['driver', 'agent', ...bookedParties] },
    { values: [`"latitude":${driverPosition.latitude},`], readers: ['sender', 'agent'] },
    { values: [codes.pickup], readers: ['sender', ...bookedParties] },
    // An agent can also be the parcel's driver.
    { values: [codes.delivery], readers: ['sender'] },
    { values: [stranger, sender, driver, agent].map((user) => user.token), readers: [] },
  ];
  return rules.filter(({ readers }) => !readers.includes(role)).flatMap(({ values }) => values);
}

/** Returns those of `values` that `text` contains. A code inside an id or a number does not count. */
export function findValues(text: string, values: string[]) {
  const words = text.split(/[^\w.-]+|\.(?!\d)/);
  return values.filter((value) =>
    /^\d+$/.test(value) ? words.includes(value) : text.includes(value),
  );
}
