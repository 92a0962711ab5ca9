import { billRoutes } from './billRoutes.js';
import { earningsRoutes } from './earningsRoutes.js';
import { marginRoutes } from './marginRoutes.js';
import { paymentRoutes } from './paymentRoutes.js';
import { transferRoutes } from './transferRoutes.js';

export { payingRecordOf } from './dues.js';
export { findLedgerRecords } from './ledger.sql.js';
export { jobCostOf } from './margins.js';
export { monthToChoose } from './monthSheets.js';
export { addAdjustment } from './payments.js';

export const routes = [
  ...earningsRoutes,
  ...marginRoutes,
  ...paymentRoutes,
  ...transferRoutes,
  ...billRoutes,
];
