import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { placeOfTown } from '#domain/place.js';
import { formatPhone } from '#domain/formatPhone.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { Button, Card, Notice, Row, Text } from '../../../components';
import { dotted, errorText, formatTruckType, formatWeight, townWithState } from '../../../format';
import { i18n } from '../../../locales';

const ROWS_AT_A_TIME = 20;

const columnName = (field) => i18n.t(`imports.columns.${field}`, { defaultValue: '' });

/** Why a file or one of its rows was refused. */
export function faultText({ code, field, params = {} }) {
  const columns = params.columns?.map(columnName).join(', ');
  const towns = params.towns?.map((town) => townWithState(placeOfTown(town))).join(' / ');
  const text = errorText({ code, params: { ...params, columns, towns } });
  const column = field && !towns && columnName(field);
  return column ? `${column}: ${text}` : text;
}

function nameOf({ name, number, phone }) {
  return name ?? (number ? formatTruckNumber(number) : phone && formatPhone(phone));
}

const detailsOf = ({ name, phone, groupNames, address, place, type, capacityKg }) =>
  dotted(
    name && phone && formatPhone(phone),
    groupNames?.join(', '),
    place ? townWithState(place) : address,
    type && formatTruckType(type),
    capacityKg && formatWeight(capacityKg),
  );

const SECTIONS = {
  bad: { sentence: 'imports.bad', tone: 'amber', icon: 'alert-outline' },
  added: { sentence: 'imports.new', icon: 'plus' },
  existing: { sentence: 'imports.existing', icon: 'check' },
};

function FileRow({ record, onFix }) {
  const { t } = useTranslation();
  const { row, name, error } = record;
  if (!error) return <Row title={nameOf(record)} hint={detailsOf(record)} />;
  const fix = onFix && error.params?.towns ? () => onFix(record) : undefined;
  return (
    <Row title={dotted(t('imports.row', { row }), name)} hint={faultText(error)} onPress={fix} />
  );
}

function Section({ sentence, count, rows, onFix, ...card }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  if (count === 0) return null;
  const hasMore = shownCount < rows.length;
  return (
    <Card dense title={t(sentence, { count })} {...card}>
      {rows.slice(0, shownCount).map((record) => (
        <FileRow key={record.row} record={record} onFix={onFix} />
      ))}
      {hasMore && (
        <Button
          variant="text"
          label={t('common.loadMore')}
          onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
        />
      )}
      {!hasMore && count > rows.length && (
        <Text tone="muted">{t('imports.andMore', { count: count - rows.length })}</Text>
      )}
    </Card>
  );
}

/** What an import will do, faults first. `onFix(row)` is for a row that only lacks its town. */
export function ImportReport({ report, onFix }) {
  const { t } = useTranslation();
  return (
    <>
      {report.addedCount === 0 && <Notice text={t('imports.nothingNew')} />}
      <Section {...SECTIONS.bad} count={report.badCount} rows={report.badRows} onFix={onFix} />
      <Section {...SECTIONS.added} count={report.addedCount} rows={report.addedRows} />
      <Section {...SECTIONS.existing} count={report.existingCount} rows={report.existingRows} />
    </>
  );
}
