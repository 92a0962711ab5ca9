import { useTranslation } from 'react-i18next';
import { formatAmount, formatRupees, isPositive, subtract } from '#domain/money.js';
import { lowerBySteps } from '#domain/quoting.js';
import { Button, Inline, Text } from '../../../components';
import { SendNotice } from '../quoting/SendNotice';
import { AutoBidButton } from './AutoBid';

/** Each button sends the total that it shows, never a difference, so a repeat cannot lower twice. */
export function BidButtons({ request, sender, onOtherAmount }) {
  const { t } = useTranslation();
  const { isSending, sendQuietly: bid } = sender;
  const news = isSending ? null : sender.news;

  const offers = lowerBySteps(request)
    .map((step) => ({
      step,
      amount: subtract(request.myQuote.amountTotal, step),
    }))
    .filter(({ amount }) => isPositive(amount));

  return (
    <>
      <SendNotice news={news} onRetry={bid} />
      {offers.length > 0 && !news && <Text bold>{t('auction.lowerBy')}</Text>}
      <Inline align="stretch">
        {offers.map(({ step, amount }) => (
          <Button
            key={step}
            grow
            label={`−${formatAmount(step)}`}
            hint={t('auction.makes', { total: formatRupees(amount) })}
            aria-label={t('auction.lowerByTo', {
              step: formatAmount(step),
              total: formatRupees(amount),
            })}
            disabled={isSending}
            onPress={() => bid({ basis: 'truck', amount })}
          />
        ))}
      </Inline>
      <Inline align="stretch">
        <Button
          grow
          variant="outlined"
          label={t(isSending ? 'auction.sending' : 'auction.otherAmount')}
          busy={isSending}
          onPress={onOtherAmount}
        />
        <AutoBidButton grow request={request} />
      </Inline>
    </>
  );
}
