const EMPTY_STOP = {
  placeId: '',
  placeLabel: '',
  townName: '',
  addressLine: '',
  floor: '',
  hasLift: false,
  hasCarryingHelp: false,
  contactName: '',
  contactPhone: '',
  instructions: '',
};

/** The content of a draft that stops at the addresses. */
export const PARTIAL_CONTENT = {
  step: 'addresses',
  title: 'Washing machine',
  description: '',
  photoIds: [],
  lengthCm: '60',
  widthCm: '',
  heightCm: '',
  weightKg: '70,',
  fragile: false,
  pickup: { ...EMPTY_STOP, placeId: '89387', placeLabel: 'Sens (89100)', contactPhone: '06 39' },
  drop: EMPTY_STOP,
  windowStart: null,
  windowEnd: null,
  urgent: false,
  suggestedPrice: '',
  coverLevelCents: 15_000,
};
