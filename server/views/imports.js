import { open } from './allow.js';
import { place, town } from './company.js';

const params = open('suggestion limit max state name', { towns: town });
const row = open('row name address phone groupNames number type capacityKg', {
  place,
  error: open('code field', { params }),
});

export const importReport = open('addedCount existingCount badCount', {
  addedRows: row,
  existingRows: row,
  badRows: row,
});
