import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useFieldBox } from './Input';

/** Looks like an input, and opens a picker. */
export function FieldButton({ label, text, placeholder, icon = 'chevron-down', invalid, ...rest }) {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      style={[useFieldBox({ invalid }), { paddingVertical: space.md }]}
      {...rest}
    >
      <Text variant="input" tone={text ? undefined : 'muted'} lines={3} grow>
        {shown}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}
