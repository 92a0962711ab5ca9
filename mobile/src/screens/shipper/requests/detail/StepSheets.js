import { useTranslation } from 'react-i18next';
import { CANCEL_CAUSES } from '#domain/requests.js';
import { deadlineSchema, inviteesSchema } from '#domain/schemas/request.js';
import { FormSheet, Loaded, Text, toast } from '../../../../components';
import { formatInstant, reasonsOf } from '../../../../format';
import { useServerData, useWrite } from '../../../../hooks';
import { jobOf, PaymentSheet } from '../../../common/money/PaymentSheet';
import { ReasonWriteSheet } from '../../../common/ReasonWriteSheet';
import { DeadlineField } from '../form/DeadlineField';
import { InviteeFields } from '../form/InviteeFields';
import { AwardSheet } from '../QuoteSheets';

const useRequestPatch = ({ id }, doneText) =>
  useWrite('PATCH', `/requests/${id}`, { onSuccess: () => toast(doneText) }).send;

export function DeadlineSheet({ request, title, onClose }) {
  const { t } = useTranslation();
  const send = useRequestPatch(request, t('requests.deadlineSheet.done'));
  const sentence = `requests.deadlineSheet.${request.state === 'open' ? 'closes' : 'closed'}`;
  return (
    <FormSheet
      title={title}
      schema={deadlineSchema}
      defaults={{ deadline: '' }}
      onSubmit={send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text tone="muted">{t(sentence, { time: formatInstant(request.closesAt) })}</Text>
          <DeadlineField form={form} closesAt={request.closesAt} loadDate={request.loadDate} />
        </>
      )}
    </FormSheet>
  );
}

export function MoreInviteesSheet({ request, title, onClose }) {
  const { t } = useTranslation();
  const choices = useServerData('/request-choices', { from: request.id });
  const send = useRequestPatch(request, t('requests.inviteSheet.done'));
  return (
    <FormSheet
      title={title}
      schema={inviteesSchema}
      defaults={{ invitedIds: [], groupIds: [] }}
      submitLabel={t('requests.inviteSheet.send')}
      onSubmit={send}
      onClose={onClose}
    >
      {(form) => (
        <Loaded query={choices} skeleton="rows">
          {(offered) => (
            <InviteeFields
              form={form}
              choices={offered}
              alreadyInvited={request.invitedIds}
              noneText={t('requests.inviteSheet.none')}
            />
          )}
        </Loaded>
      )}
    </FormSheet>
  );
}

function EndingSheet({ request, route, words, message, reasons, ...sheet }) {
  const { t } = useTranslation();
  return (
    <ReasonWriteSheet
      path={`/requests/${request.id}/${route}`}
      message={t(`${words}.${message}`, { name: request.transporterName })}
      reasons={reasonsOf(t, `${words}.reasons`, reasons)}
      submitLabel={sheet.title}
      doneText={t(`${words}.done`)}
      {...sheet}
    />
  );
}

function cancelMessageOf({ state, lotId }) {
  return { draft: 'ofDraft', awarded: 'ofAward' }[state] ?? (lotId ? 'ofRest' : 'ofQuoting');
}

export const CancelSheet = (sheet) => (
  <EndingSheet
    route="cancel"
    words="requests.cancelSheet"
    reasons={CANCEL_CAUSES}
    bodyOf={(cause) => CANCEL_CAUSES.includes(cause) && { cause }}
    message={cancelMessageOf(sheet.request)}
    {...sheet}
  />
);

export const TakeBackSheet = (sheet) => (
  <EndingSheet
    route="take-back"
    words="requests.takeBackSheet"
    message="effect"
    reasons={['silent', 'noTruck', 'mistake']}
    {...sheet}
  />
);

/** On one of several trucks, the lowest may have given all that it offered. */
export const lowestToAward = ({ ranking }) =>
  ranking.find(({ spareCount }) => spareCount !== 0) ?? ranking[0];

export const AwardLowestSheet = ({ request, opened, onClose }) => (
  <AwardSheet request={request} row={lowestToAward(opened)} onClose={onClose} />
);

export const lastTakenBack = ({ takenBack, award }) =>
  takenBack.find(({ quoteId }) => quoteId === award.quoteId) ?? takenBack[0];

export const AwardAgainSheet = ({ request, opened, onClose }) => (
  <AwardSheet request={request} row={lastTakenBack(opened)} onClose={onClose} />
);

export const PaySheet = ({ request, onClose }) => (
  <PaymentSheet job={jobOf(request, request.award)} onClose={onClose} />
);
