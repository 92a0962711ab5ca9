import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SwitchRow } from '../../../components';
import { formatTime } from '../../../format';
import { joinTruck, leaveTruck, usePosition } from '../../../services/position';

/** The only place where location is asked for. */
export function WithTruckSwitch({ requestId }) {
  const { t } = useTranslation();
  const { requestIds, isLost, sentAt } = usePosition();
  const [isRefused, setIsRefused] = useState(false);
  const isOn = requestIds.includes(requestId);
  const whileOn = sentAt[requestId]
    ? t('trip.position.sent', { time: formatTime(sentAt[requestId]) })
    : t('trip.position.on');

  async function change(wanted) {
    if (wanted) setIsRefused(!(await joinTruck(requestId)));
    else await leaveTruck(requestId);
  }
  return (
    <>
      <SwitchRow
        icon="crosshairs-gps"
        title={t('trip.position.title')}
        meta={isOn ? whileOn : t('trip.position.off')}
        value={isOn}
        onChange={change}
      />
      {isRefused && <Notice tone="amber" text={t('trip.position.refused')} />}
      {isOn && isLost && <Notice tone="amber" text={t('trip.position.lost')} />}
    </>
  );
}
