import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { confirm, toast } from '../../../components';
import { formatDay } from '../../../format';
import { useWrite } from '../../../hooks';

/** The server's questions: the flag that says yes to each, and what its words need. */
const QUESTIONS = {
  overpayment: {
    flag: 'confirmOver',
    words: 'money.questions.over',
    factsOf: ({ owed }) => ({ owed: formatRupees(owed) }),
  },
  duplicate_payment: {
    flag: 'confirmDuplicate',
    words: 'money.questions.duplicate',
    factsOf: ({ paidOn }) => ({ day: formatDay(paidOn) }),
  },
  early_payment: {
    flag: 'confirmEarly',
    words: 'money.questions.early',
    factsOf: ({ number, publishedOn }) => ({ number, day: formatDay(publishedOn) }),
  },
};

/** A form's `onSubmit` that puts the server's questions to the user, and gives false on a "no". */
export function usePaymentWrite(path, doneText, { mayOverpay = true } = {}) {
  const { t } = useTranslation();
  const { send } = useWrite('POST', path, { onSuccess: () => toast(doneText) });
  // A retry repeats the confirmed call exactly, so that it is known for the same one.
  const answered = useRef({});

  function ask({ words, factsOf }, params, { amount, paidOn }) {
    const facts = { amount: formatRupees(amount), paidOn: formatDay(paidOn), ...factsOf(params) };
    return confirm({
      title: t(`${words}.title`),
      message: t(`${words}.message`, facts),
      confirmLabel: t('money.questions.confirm'),
    });
  }

  return async function submit(entry) {
    const signature = JSON.stringify(entry);
    const answers = answered.current.signature === signature ? answered.current.answers : {};
    try {
      return await send({ ...entry, ...answers });
    } catch (failure) {
      const question = QUESTIONS[failure.code];
      if (!question || (failure.code === 'overpayment' && !mayOverpay)) throw failure;
      if (!(await ask(question, failure.params, entry.replacement ?? entry))) return false;
      answered.current = { signature, answers: { ...answers, [question.flag]: true } };
      return submit(entry);
    }
  };
}
