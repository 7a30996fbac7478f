export const savedAddresses = {
  title: 'Saved addresses',
  empty: 'Type it once',
  emptyHint:
    'Save your home or your shop with its floor, contact and hours, then use it in one tap.',
  add: 'Add an address',
  new: 'New address',
  edit: 'Edit address',
  name: 'Name',
  namePlaceholder: 'Home, shop…',
  address: 'Address',
  saved: 'Address saved',
  notSaved: "The address wasn't saved",
  conflict: 'This address was changed on another device. Saving replaces these changes.',
  delete: 'Delete this address',
  deleteTitle: 'Delete this address?',
  deleteMessage: 'Parcels that already use it stay as they are.',
  deleted: 'Address deleted',
};
