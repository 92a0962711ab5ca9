import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { profileSchema } from '#domain/schemas/account.js';
import { formatPhone } from '#domain/formatPhone.js';
import {
  Card,
  FormSheet,
  IconButton,
  IconDisc,
  Inline,
  Stack,
  Text,
  TextField,
} from '../../../components';
import { useCan, useUser, useWrite } from '../../../hooks';
import { updateUser } from '../../../state/session';
import { roleText } from './roleText';

export function IdentityCard() {
  const { t } = useTranslation();
  const user = useUser();
  const namesCompany = useCan('renameCompany');
  const [isEditing, setIsEditing] = useState(false);
  const save = useWrite('PATCH', '/me', { onSuccess: updateUser });
  return (
    <Card>
      <Inline gap="md">
        <IconDisc name="account" size={56} solid />
        <Stack gap="none" grow>
          <Text variant="section">{user.name}</Text>
          <Text>{user.companyName}</Text>
          <Text tone="muted">{roleText(user)}</Text>
          <Text tone="muted">{formatPhone(user.phone)}</Text>
        </Stack>
        <IconButton
          icon="pencil-outline"
          label={t('account.changeName')}
          onPress={() => setIsEditing(true)}
        />
      </Inline>
      {isEditing && (
        <FormSheet
          title={t('account.changeName')}
          schema={profileSchema}
          edits={{
            record: user,
            valuesOf: ({ name, companyName }) => ({ name, ...(namesCompany && { companyName }) }),
            describe: ({ companyName }) => ({ [t('auth.companyName')]: companyName }),
          }}
          onSubmit={save.send}
          onClose={() => setIsEditing(false)}
        >
          {(form) => (
            <>
              <TextField form={form} name="name" kind="name" label={t('auth.yourName')} autoFocus />
              {namesCompany && (
                <TextField
                  form={form}
                  name="companyName"
                  kind="name"
                  label={t('auth.companyName')}
                />
              )}
            </>
          )}
        </FormSheet>
      )}
    </Card>
  );
}
