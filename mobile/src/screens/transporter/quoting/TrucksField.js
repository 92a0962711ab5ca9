import { useTranslation } from 'react-i18next';
import { isLot } from '#domain/lots.js';
import { ChoiceField } from '../../../components';
import { countOptions } from '../../../format';

export function TrucksField({ form, request }) {
  const { t } = useTranslation();
  if (!isLot(request)) return null;
  return (
    <ChoiceField
      scroll
      form={form}
      name="truckCount"
      label={t('invitation.trucks.question')}
      options={countOptions(1, request.truckCount)}
    />
  );
}
