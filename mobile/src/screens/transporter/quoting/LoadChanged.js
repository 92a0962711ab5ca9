import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { dotted, formatChanges, formatInstant } from '../../../format';

const NOW_READS = {
  address: ({ pickup, drop }) => `${pickup.text || pickup.town} → ${drop.text || drop.town}`,
  product: ({ productName }) => productName,
  consignee: ({ consigneeName }) => consigneeName,
  expectedDelivery: ({ expectedDelivery }) => formatInstant(expectedDelivery),
  instructions: ({ instructions }) => instructions,
};

/** What the changed details now say, in one text. It is empty if none has changed. */
export const changedText = (request) =>
  request.changed.length === 0
    ? ''
    : dotted(
        formatChanges(request.changed),
        ...request.changed.map((name) => NOW_READS[name]?.(request)),
      );

/** The shipper changed something that leaves the quote standing. */
export function LoadChanged({ request, lines, onShow }) {
  const { t } = useTranslation();
  const text = changedText(request);
  if (!text) return null;
  const action = onShow && { label: t('invitation.more'), onPress: onShow };
  return <Notice tone="amber" text={text} lines={lines} action={action} />;
}
