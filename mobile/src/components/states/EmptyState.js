import { space } from '../../theme';
import { Button } from '../basics/Button';
import { IconDisc } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Stack } from '../layout/Stack';

/** Says why there is nothing here, and what to do. `action` is a button's props. */
export function EmptyState({ icon, tone, title, hint, action, compact = false, ...rest }) {
  return (
    <Stack
      align="center"
      gap={compact ? 'sm' : 'lg'}
      padding="lg"
      style={!compact && { paddingVertical: 2 * space.xl }}
      {...rest}
    >
      <IconDisc name={icon} tone={tone} size={compact ? 48 : 80} />
      <Stack gap="xs">
        <Text variant={compact ? 'heading' : 'section'} align="center">
          {title}
        </Text>
        {hint ? (
          <Text tone="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action ? <Button {...action} /> : null}
    </Stack>
  );
}
