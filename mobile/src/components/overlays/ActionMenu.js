import { useState } from 'react';
import { IconButton } from '../basics/IconButton';
import { Row } from '../display/Row';
import { Stack } from '../layout/Stack';
import { Sheet } from './Sheet';

/** The three dots, and their sheet of `actions`: `{icon, tone, label, hint, onPress}`. */
export function ActionMenu({ label, title = label, actions }) {
  const [isOpen, setOpen] = useState(false);

  function choose(action) {
    setOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Stack gap="xs">
            {actions.map((action) => (
              <Row
                key={action.label}
                icon={action.icon}
                tone={action.tone}
                title={action.label}
                hint={action.hint}
                onPress={() => choose(action)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
