export default {
  kinds: {
    consignees: {
      open: 'Import from Excel or CSV',
      columns:
        'Your file needs a column headed Name or Party. Address, City, State and PIN are read too.',
    },
    products: {
      open: 'Import from Excel or CSV',
      columns: 'Your file needs a column headed Product or Item.',
    },
    transporters: {
      open: 'Import from Excel or CSV',
      columns:
        'Your file needs a column headed Mobile. Name and Group are read too. Each transporter gets an invitation code for you to share.',
    },
    trucks: {
      open: 'Import trucks from a file',
      columns: 'Your Excel or CSV file needs columns headed Truck number, Type and Capacity.',
    },
    drivers: {
      open: 'Import drivers from a file',
      columns: 'Your Excel or CSV file needs columns headed Name and Mobile.',
    },
  },
  columns: {
    name: 'Name',
    address: 'Address',
    town: 'City',
    pin: 'PIN',
    phone: 'Mobile',
    groups: 'Group',
    number: 'Truck number',
    type: 'Type',
    capacityKg: 'Capacity',
  },
  hint: 'Headings may be in English or Hindi. You will see what is in the file before anything is added.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  row: 'Row {{row}}',
  new: '{{count}} to add',
  existing: '{{count}} already there',
  bad_one: '{{count}} row will be left out',
  bad_other: '{{count}} rows will be left out',
  andMore: 'and {{count}} more',
  nothingNew: 'There is nothing new to add.',
  add: 'Add {{count}}',
  added: '{{count}} added',
  invite: 'Invite {{count}}',
  invited: '{{count}} invited. Tap each one to share its code.',
};
