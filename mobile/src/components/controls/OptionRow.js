import { Icon } from '../basics/Icon';
import { Row } from '../display/Row';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** A row that is ticked or not: a radio button, or with `multiple` a checkbox. */
export function OptionRow({ chosen, multiple, ...row }) {
  const role = multiple ? 'checkbox' : 'radio';
  const mark = (
    <Icon name={MARKS[role][Number(chosen)]} size={24} tone={chosen ? 'primary' : 'muted'} />
  );
  return <Row role={role} aria-checked={chosen} chevron={false} value={mark} {...row} />;
}
