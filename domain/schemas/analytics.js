import * as z from 'zod';
import * as field from './fields.js';

/** How many months to cover, ending with this one. */
export const analyticsFilterSchema = z.object({ months: field.wholeNumber(1, 36).default(12) });
