import { useTranslation } from 'react-i18next';
import { Button, DayPicker, Inline, Picker, Sheet } from '../../../components';

/** `filter` is `{ actorId, from, to }`, and each change applies at once. */
export function AuditFilterSheet({ filter, people, onChange, onClose }) {
  const { t } = useTranslation();
  const bound = (name) => ({
    value: filter[name] ?? '',
    onChange: (value) => onChange({ ...filter, [name]: value }),
  });
  const options = [
    { value: '', label: t('audit.anyone') },
    ...people.map(({ id, name, companyName }) => ({ value: id, label: name, hint: companyName })),
  ];
  const footer = (
    <Inline align="stretch">
      <Button
        grow
        variant="outlined"
        label={t('common.clearFilter')}
        onPress={() => onChange({})}
      />
      <Button grow label={t('common.done')} onPress={onClose} />
    </Inline>
  );
  return (
    <Sheet title={t('audit.filter')} footer={footer} onClose={onClose}>
      <Picker label={t('audit.person')} options={options} {...bound('actorId')} />
      <Inline align="flex-start">
        <DayPicker grow label={t('money.period.from')} max={filter.to} {...bound('from')} />
        <DayPicker grow label={t('money.period.to')} min={filter.from} {...bound('to')} />
      </Inline>
    </Sheet>
  );
}
