import { useTranslation } from 'react-i18next';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { Button, confirm, Stack, Text } from '../../../components';
import { formatDay, formatInstant, formatTown } from '../../../format';
import { useWrite } from '../../../hooks';
import { patchCachedRequest } from '../../../services/queryClient';
import { shareOnWhatsApp } from '../../common/contact';
import { toastFailure } from '../../common/toastFailure';

function addressOf(name, place) {
  const parts = [!place.text?.startsWith(name) && name, place.text, formatTown(place)];
  return [...new Set(parts)].filter(Boolean).join(', ');
}

function messageOf(request, url, t) {
  return t('trip.driverLink.message', {
    number: request.number,
    truck: formatTruckNumber(request.award.truckNumber),
    day: formatDay(request.loadDate),
    from: addressOf(request.shipperName, request.pickup),
    time: formatInstant(request.expectedDelivery),
    to: addressOf(request.consigneeName, request.drop),
    url,
  });
}

/** Sends the driver, who has no account, the addresses and a link for this one job. */
export function DriverLink({ request }) {
  const { t } = useTranslation();
  const { id, driverUrl, award } = request;
  const path = `/requests/${id}/driver-link`;
  const share = (url) => shareOnWhatsApp(messageOf(request, url, t), award.driverPhone);
  const keep = (link) => patchCachedRequest(id, () => link);
  const make = useWrite('PUT', path, {
    onSuccess: (link) => keep(link).then(() => share(link.driverUrl)),
    onError: toastFailure,
  });
  const end = useWrite('DELETE', path, { onSuccess: keep, onError: toastFailure });

  async function askToEnd() {
    const agreed = await confirm({
      title: t('trip.driverLink.endTitle'),
      message: t('trip.driverLink.endHint'),
      confirmLabel: t('trip.driverLink.end'),
      destructive: true,
    });
    if (agreed) end.send();
  }
  return (
    <Stack gap="xs">
      <Button
        variant="tonal"
        icon="whatsapp"
        label={t(driverUrl ? 'trip.driverLink.sendAgain' : 'trip.driverLink.send')}
        busy={make.isPending}
        onPress={() => (driverUrl ? share(driverUrl) : make.send())}
      />
      <Text variant="meta" tone="muted">
        {t('trip.driverLink.hint')}
      </Text>
      {driverUrl ? (
        <Button
          variant="text"
          tone="red"
          label={t('trip.driverLink.end')}
          busy={end.isPending}
          onPress={askToEnd}
        />
      ) : null}
    </Stack>
  );
}
