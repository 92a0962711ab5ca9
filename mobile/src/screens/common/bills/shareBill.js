import { saveOrShareFile } from '../../../services/files';
import { toastFailure } from '../toastFailure';

/** Left out, the language is English, which accountants expect. */
export const shareBill = ({ id, number }, language) =>
  saveOrShareFile(`/bills/${id}/file`, {
    params: { language },
    name: `bill_${number}.pdf`,
    type: 'application/pdf',
  }).catch(toastFailure);
