export interface Quote {
  priceCents: number;
  serviceFeeCents: number;
  coverFeeCents: number;
  coverLevelCents: number;
  totalCents: number;
}
