import { toast } from '../../components';
import { errorText } from '../../format';

/** For a write that has no form to show its failure in. */
export const toastFailure = (failure) => toast(errorText(failure), { tone: 'red' });
