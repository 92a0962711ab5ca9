import { useTranslation } from 'react-i18next';
import { FilterButton } from '../../common/filter/Filter';

export function ShipperFilterButton({ filter, shippers }) {
  const { t } = useTranslation();
  return (
    <FilterButton
      filter={filter}
      parties={shippers}
      title={t('bids.filter')}
      partyLabel={t('money.shipper')}
      anyLabel={t('bids.allShippers')}
    />
  );
}
