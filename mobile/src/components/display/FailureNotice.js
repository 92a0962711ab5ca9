import { errorText } from '../../format';
import { Notice } from './Notice';

/** Says why a call or a save failed. With no `failure` it draws nothing. */
export const FailureNotice = ({ failure }) =>
  failure ? <Notice tone="red" text={errorText(failure)} /> : null;
