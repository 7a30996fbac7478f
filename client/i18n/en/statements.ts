export const statements = {
  title: 'Statements',
  earnedIn: 'Earned in %{year}',
  changeYear: 'Year: %{year}',
  average: 'On average',
  download: { year: 'Year as %{format}', month: 'Get the %{format}' },
  monthSummary: 'You earned %{amount}. The statement lists each delivery and transfer.',
  taxNotice: 'You may have to declare these earnings.',
  learnMore: 'Learn more',
  empty: 'No statements yet',
  emptyHint: 'After your first delivery, you get one here for each month and each year.',
};
