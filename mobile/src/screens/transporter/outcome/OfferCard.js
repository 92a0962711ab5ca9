import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Button, Card, FailureNotice, Inline, Notice, Text } from '../../../components';
import { formatPrice } from '../../../format';
import { REPEATABLE, useWrite } from '../../../hooks';
import { patchCachedRequest } from '../../../services/queryClient';

/** The shipper's offer of a lower price, to be answered in one tap. */
export function OfferCard({ request }) {
  const { t } = useTranslation();
  const { id, offer, myQuote, state } = request;
  const answer = useWrite('POST', `/requests/${id}/answer-offer`, {
    ...REPEATABLE,
    onSuccess: (answered) => patchCachedRequest(id, () => ({ offer: answered })),
  });
  if (!offer || state !== 'closed') return null;

  const { amountTotal } = offer;
  const total = formatRupees(amountTotal);
  if (offer.state !== 'open') return <Notice text={t(`outcome.offer.${offer.state}`, { total })} />;
  const answering = (accept) => ({
    busy: answer.isPending && answer.input.accept === accept,
    disabled: answer.isPending,
    onPress: () => answer.send({ accept, amountTotal }),
  });
  return (
    <Card tone="amber" title={t('outcome.offer.title')} icon="handshake-outline">
      <Text variant="figure">{formatPrice(offer)}</Text>
      <Text>{t('outcome.offer.stands', { total: formatRupees(myQuote.amountTotal) })}</Text>
      <FailureNotice failure={answer.error} />
      <Inline align="stretch">
        <Button
          grow={2}
          variant="outlined"
          label={t('outcome.offer.decline')}
          {...answering(false)}
        />
        <Button grow={3} label={t('outcome.offer.accept', { total })} {...answering(true)} />
      </Inline>
    </Card>
  );
}
