import { dotted, formatRoute } from '../../../format';
import { ContactButtons } from '../../common/contact';

export function CallShipper({ request }) {
  const { contact, number } = request;
  if (!contact) return null;
  return (
    <ContactButtons phone={contact.phone} message={dotted(`#${number}`, formatRoute(request))} />
  );
}
