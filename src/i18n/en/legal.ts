export const legal = {
  title: 'Terms, privacy and imprint',
  terms: 'Terms of use',
  privacy: 'Privacy notice',
  imprint: 'Imprint',
  errorTitle: 'This text could not be loaded',
}
