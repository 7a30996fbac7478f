export const invoices = {
  title: 'Invoices',
  kinds: { invoice: 'Invoice %{number}', credit_note: 'Credit note %{number}' },
  empty: 'No invoices yet',
  emptyHint: 'Book a delivery, and the invoice for its service fee appears here.',
  loadFailed: "We couldn't load your invoice.",
  billing: {
    title: 'Billing details',
    introduction: 'These appear on your next invoices. Earlier ones stay as they are.',
    companyName: 'Company name',
    fullName: 'Full name',
    addressLine: 'Number and street',
    postcode: 'Postcode',
    town: 'Town',
    vatNumber: 'VAT number',
    vatNumberHint: 'The company ID on your profile is printed too.',
    saved: 'Billing details saved',
  },
};
