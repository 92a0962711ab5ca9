import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changesBetween } from '#domain/requestChanges.js';
import { requestFormSchema } from '#domain/schemas/request.js';
import {
  Button,
  Card,
  confirm,
  FormNotice,
  Inline,
  Notice,
  Screen,
  toast,
  useLeaveGuard,
  useSchemaForm,
} from '../../../../components';
import { formatDetails } from '../../../../format';
import { useWrite } from '../../../../hooks';
import { askBeforeReload } from '../../../../platform/askBeforeReload';
import { DateFields } from './DateFields';
import { describeRequest } from './describeRequest';
import { sentUntouched, valuesOf } from './formValues';
import { GoodsFields } from './GoodsFields';
import { InviteeFields } from './InviteeFields';
import { QuotingFields } from './QuotingFields';
import { RouteFields } from './RouteFields';
import { TermsFields } from './TermsFields';

function agreesToAskAgain(request, quoteCount, values, t) {
  const { changed, needsNewQuotes } = changesBetween(request, { ...request, ...values });
  if (!needsNewQuotes) return true;
  return confirm({
    title: t('requestForm.askAgain.title'),
    message: t('requestForm.askAgain.message', {
      count: quoteCount,
      changes: formatDetails(changed),
    }),
    confirmLabel: t('requestForm.askAgain.confirm'),
    cancelLabel: t('common.discard.cancel'),
    destructive: quoteCount > 0,
  });
}

function SaveButtons({ form, published, onSubmit }) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  const publishing = useWatch({ control: form.control, name: 'publish' });
  const saving = (publish) => ({
    grow: true,
    busy: isSubmitting && publishing === publish,
    disabled: isSubmitting,
    onPress() {
      form.setValue('publish', publish);
      form.submit(onSubmit)();
    },
  });
  return (
    <Inline align="stretch">
      {!published && (
        <Button variant="outlined" label={t('requestForm.saveDraft')} {...saving(false)} />
      )}
      <Button
        label={t(published ? 'requestForm.saveChanges' : 'requestForm.publish')}
        {...saving(true)}
      />
    </Inline>
  );
}

/** Edits `request`, or with none makes a new one. Its fields start from `source`. */
export function RequestForm({ header, request, source, choices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(requestFormSchema, valuesOf(source, choices), {
    record: request,
    valuesOf: (record) => valuesOf(record, choices),
    describe: (record) => describeRequest(record, t),
    always: sentUntouched,
  });
  useLeaveGuard(form);
  const { isDirty } = useFormState({ control: form.control });
  useEffect(() => (isDirty ? askBeforeReload() : undefined), [isDirty]);
  const published = form.record?.publishedAt ? form.record : null;
  const write = useWrite(
    request ? 'PATCH' : 'POST',
    request ? `/requests/${request.id}` : '/requests',
  );

  async function save(values) {
    // An edit of an old copy is refused, so the question waits for the save that can go through.
    const isCurrent = published && published.revision >= request.revision;
    if (isCurrent && !(await agreesToAskAgain(published, request.quoteCount, values, t))) return;
    const { id } = await write.send(values);
    const outcome = values.publish ? 'published' : 'draft';
    toast(t(`requestForm.saved.${published ? 'changes' : outcome}`));
    if (request) navigation.popTo('Request', { id });
    else navigation.replace('Request', { id });
  }
  const footer = (
    <>
      <FormNotice form={form} long />
      <SaveButtons form={form} published={published} onSubmit={save} />
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      {published && <Notice text={t('requestForm.askAgain.notice')} />}
      <RouteFields form={form} choices={choices} />
      <GoodsFields form={form} choices={choices} />
      <DateFields form={form} />
      <QuotingFields form={form} published={published} />
      <TermsFields form={form} />
      {!published && (
        <Card title={t('requestForm.invite')} icon="account-multiple-outline">
          <InviteeFields form={form} choices={choices} noneText={t('requestForm.noTransporters')} />
        </Card>
      )}
    </Screen>
  );
}
