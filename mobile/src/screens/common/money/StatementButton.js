import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  STATEMENT_FORMATS,
  STATEMENT_KINDS,
  statementFormSchema,
} from '#domain/schemas/history.js';
import { daysOfFinancialYear, financialYearOf } from '#domain/time.js';
import { Button, ChoiceField, FormSheet, PickerField, Stack } from '../../../components';
import { optionsOf, today } from '../../../format';
import { useCan, useServerData } from '../../../hooks';
import { LANGUAGE_OPTIONS } from '../../../locales';
import { saveOrShareFile } from '../../../services/files';
import { PeriodField } from '../filter/PeriodField';

const MEDIA_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };
const NAME_LENGTH = 40;

function PartyField({ form, parties }) {
  const { t } = useTranslation();
  const onlyId = parties.data?.items.length === 1 && parties.data.items[0].id;
  const { setValue, control } = form;
  const isForOne = useWatch({ control, name: 'what' }) === 'account';
  const all = isForOne ? [] : [{ value: '', label: t('common.all') }];
  useEffect(() => {
    if (onlyId) setValue('partyId', onlyId);
  }, [onlyId, setValue]);
  return (
    <PickerField
      form={form}
      name="partyId"
      label={useCan('quote') ? t('money.shipper') : t('account.roles.transporter')}
      query={parties}
      options={
        parties.data && [
          ...all,
          ...parties.data.items.map(({ id, name }) => ({ value: id, label: name })),
        ]
      }
    />
  );
}

const inFileName = (text) => text?.replace(/[^\w\u0900-\u097f]+/g, '-').slice(0, NAME_LENGTH);

/** The file is named after the other company too, so that two statements can be told apart. */
export function shareStatement({ what, partyId, ...rest }, parties = []) {
  const { from, to, format } = rest;
  const party = parties.find(({ id }) => id === partyId);
  const [title, path, params] =
    what === 'account'
      ? ['statement', `/statements/${partyId}`, rest]
      : [what, `/exports/${what}`, { ...rest, partyId }];
  const name = `${[title, inFileName(party?.name), from, to].filter(Boolean).join('_')}.${format}`;
  return saveOrShareFile(path, { params, name, type: MEDIA_TYPES[format] });
}

function StatementSheet({ what, partyId, period, onClose }) {
  const { t, i18n } = useTranslation();
  const { from, to } = period ?? daysOfFinancialYear(financialYearOf(today()));
  const parties = useServerData('/statements');
  const formats = optionsOf(t, 'money.statement.formats', STATEMENT_FORMATS);
  return (
    <FormSheet
      dirty={false}
      title={t('money.statement.title')}
      schema={statementFormSchema}
      defaults={{ what, partyId: partyId ?? '', from, to, format: 'pdf', language: i18n.language }}
      submitLabel={t('money.statement.get')}
      onSubmit={(values) => shareStatement(values, parties.data?.items)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <ChoiceField
            segmented
            hideLabel
            form={form}
            name="what"
            label={t('common.show')}
            options={optionsOf(t, 'money.statement.kinds', STATEMENT_KINDS)}
          />
          {!partyId && <PartyField form={form} parties={parties} />}
          <PeriodField form={form} />
          <Stack gap="sm">
            <ChoiceField
              segmented
              hideLabel
              form={form}
              name="format"
              label={t('money.statement.format')}
              options={formats}
            />
            <ChoiceField
              segmented
              hideLabel
              form={form}
              name="language"
              label={t('account.language')}
              options={LANGUAGE_OPTIONS}
            />
          </Stack>
        </>
      )}
    </FormSheet>
  );
}

/** The account, requests or payments with the company `partyId`, or one that the user picks. Takes Button's props too. */
export function StatementButton({ what = 'account', partyId, period, ...button }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        icon="file-document-outline"
        label={t('money.statement.title')}
        onPress={() => setOpen(true)}
        {...button}
      />
      {isOpen && (
        <StatementSheet
          what={what}
          partyId={partyId}
          period={period}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
