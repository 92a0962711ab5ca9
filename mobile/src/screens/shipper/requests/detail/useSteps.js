import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { mayTakeStep, stepsOn } from '#domain/shipperSteps.js';
import { dotted } from '../../../../format';
import { useUser } from '../../../../hooks';
import { callPhone, shareOnWhatsApp } from '../../../common/contact';
import { invitationText } from '../requestWords';
import { TrucksAwardSheet } from '../TrucksAwardSheet';
import {
  AwardAgainSheet,
  AwardLowestSheet,
  CancelSheet,
  DeadlineSheet,
  lastTakenBack,
  lowestToAward,
  MoreInviteesSheet,
  PaySheet,
  TakeBackSheet,
} from './StepSheets';

const goTo =
  (screen) =>
  ({ navigation, request }) =>
    navigation.navigate(screen, { id: request.id });

function lowestOf(request) {
  const { transporterName, amountTotal } = lowestToAward(request);
  return dotted(transporterName, amountTotal && formatRupees(amountTotal));
}

// A step either opens a `Sheet` or is `run` at once.
const STEPS = {
  publish: { icon: 'send-outline', run: goTo('EditRequest') },
  watch: { icon: 'gavel', run: goTo('Console') },
  console: { icon: 'gavel', run: goTo('Console') },
  share: { icon: 'whatsapp', run: ({ request, t }) => shareOnWhatsApp(invitationText(request, t)) },
  award: { icon: 'trophy-outline', Sheet: AwardLowestSheet, hintOf: lowestOf },
  awardTrucks: { icon: 'trophy-outline', Sheet: TrucksAwardSheet },
  awardAgain: {
    icon: 'trophy-outline',
    Sheet: AwardAgainSheet,
    hintOf: (request) => lastTakenBack(request).transporterName,
  },
  reopen: { icon: 'clock-plus-outline', Sheet: DeadlineSheet },
  call: { icon: 'phone-outline', run: ({ request }) => callPhone(request.contact.phone) },
  pay: { icon: 'currency-inr', Sheet: PaySheet },
  track: { icon: 'map-marker-path', run: goTo('Track') },
  edit: { icon: 'pencil-outline', run: goTo('EditRequest') },
  extend: { icon: 'clock-plus-outline', Sheet: DeadlineSheet },
  invite: { icon: 'account-plus-outline', Sheet: MoreInviteesSheet },
  repeat: {
    icon: 'content-copy',
    run: ({ navigation, request }) =>
      navigation.navigate('NewRequest', { repeat: request.lotId ?? request.id }),
  },
  takeBack: { icon: 'undo-variant', tone: 'red', Sheet: TakeBackSheet },
  cancel: { icon: 'close-circle-outline', tone: 'red', Sheet: CancelSheet },
};

/** What the user can do with the request, as buttons' props with the next step first, and the open sheet. */
export function useSteps(request) {
  const { t } = useTranslation();
  const user = useUser();
  const context = { request, t, navigation: useNavigation() };
  const [open, setOpen] = useState(null);

  const steps = (request ? stepsOn(request, user) : []).map((name) => {
    const { icon, tone, run, Sheet, hintOf } = STEPS[name];
    const label = t(`requests.steps.${name}`, { trucks: request.unawardedCount });
    // A sheet acts on what was in view at the tap, even if a quote arrives while it is open.
    const onPress = () => (run ? run(context) : setOpen({ name, Sheet, label, request }));
    return { icon, tone, label, hint: hintOf?.(request), onPress };
  });
  // A sheet may show amounts, so it goes with the right to take its step.
  const sheet = open && request && mayTakeStep(user, open.name) && (
    <open.Sheet
      request={request}
      opened={open.request}
      title={open.label}
      onClose={() => setOpen(null)}
    />
  );
  return { steps, sheet };
}
