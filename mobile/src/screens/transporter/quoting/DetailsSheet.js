import { Sheet } from '../../../components';
import { formatRequestName } from '../../../format';
import { LoadCard } from '../../common/request/LoadCard';
import { CallShipper } from './CallShipper';

/** Everything that the one-screen views cut short. `children` come first. */
export function DetailsSheet({ request, onClose, children }) {
  return (
    <Sheet title={formatRequestName(request)} onClose={onClose}>
      {children}
      <LoadCard request={request} />
      <CallShipper request={request} />
    </Sheet>
  );
}
