import { earningsRoutes } from './earningsRoutes.js';
import { payableRoutes } from './payableRoutes.js';
import { paymentRoutes } from './paymentRoutes.js';

export { monthToChoose } from './monthSheets.js';
export { addAdjustment } from './payments.js';

export const routes = [...earningsRoutes, ...payableRoutes, ...paymentRoutes];
