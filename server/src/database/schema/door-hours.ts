export const TIME_SLOTS = ['morning', 'afternoon', 'evening'] as const;
export type TimeSlot = (typeof TIME_SLOTS)[number];

/** When someone is at a door, by ISO weekday. Empty means any time. */
export type DoorHours = { weekday: number; slots: TimeSlot[] }[];
