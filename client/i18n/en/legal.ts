export const legal = {
  title: 'Terms and privacy',
  pages: {
    terms: 'Terms of use',
    privacy: 'Privacy',
    cover: 'What is covered',
    'prohibited-items': 'Prohibited items',
    'delete-account': 'Deleting your account',
    notice: 'Legal notice',
  },
  acceptance: 'By signing in, you accept our terms.',
  termsLink: 'Terms of use',
  noBrowser: 'This page could not be opened',
};
