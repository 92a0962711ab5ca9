import { useSettings } from '../../../state/settings';

/** The basis last typed on this phone for this shipper, or else that of the company's own quotes. */
export const useUsualBasis = ({ companyId, myQuote, lastOnRoute }) =>
  useSettings(({ basisByShipper }) => basisByShipper[companyId]) ??
  (myQuote ?? lastOnRoute)?.basis ??
  'truck';

export function rememberBasis({ companyId }, basis) {
  const { basisByShipper } = useSettings.getState();
  if (basisByShipper[companyId] === basis) return;
  useSettings.setState({ basisByShipper: { ...basisByShipper, [companyId]: basis } });
}
