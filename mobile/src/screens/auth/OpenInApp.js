import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { installedAppLink } from '../../platform/installedAppLink';
import { openOutside } from '../../platform/openOutside';

/** For a link that the phone handed to its browser, though its owner is signed in to the app. */
export function OpenInApp() {
  const { t } = useTranslation();
  const [link] = useState(installedAppLink);
  if (!link) return null;
  return <Button variant="text" label={t('auth.openInApp')} onPress={() => openOutside(link)} />;
}
