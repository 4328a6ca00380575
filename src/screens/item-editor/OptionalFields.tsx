import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import { ListCard, SwitchRow, TextField } from '@/components/design-system';
import { MAX_DAY_OF_MONTH } from '@/domain/dates';
import { PROVIDER_FIELD_NAMES } from '@/domain/item';
import { selectLastDayOfMonth, selectTrialEndDate } from '@/domain/itemForm/selections';
import { isBilledByMonth, isBilledEveryMonth, isRecurring } from '@/domain/recurrence';
import { SUBJECT_FIELDS, type SubjectKind } from '@/domain/subjects';
import { useLocalizer } from '@/i18n/useLocalizer';

import { BillingMonthsField } from './BillingMonthsField';
import { FoldedGroup } from './FoldedGroup';
import { getMainSubjectKind } from './IdentityFields';
import { NoticePeriodField } from './NoticePeriodField';
import { ItemTextField, SubjectField } from './TextFields';
import type { ItemFormProps } from './types';

interface OptionalFieldsProps extends ItemFormProps {
  canCorrectReimbursement: boolean;
}

function OptionalDateField({
  name,
  values,
  errors,
  onChange,
}: ItemFormProps & { name: 'startDate' | 'termEndDate' | 'lastPaymentDate' }): ReactElement {
  const { t } = useLocalizer();
  return (
    <DateField
      label={t(`common.fields.${name}`)}
      value={values[name]}
      error={errors[name]}
      onChange={(date) => onChange({ [name]: date })}
      onClear={() => onChange({ [name]: null })}
    />
  );
}

function ContractGroup(form: ItemFormProps): ReactElement {
  const { values, onChange } = form;
  const { t } = useLocalizer();
  return (
    <FoldedGroup
      {...form}
      icon="file-sign"
      title={t('items.editor.groups.contract')}
      summary={t('items.editor.groups.contractSummary')}
      fieldNames={['startDate', 'trialEndDate', 'noticePeriodCount', 'termEndDate', 'lastPaymentDate']}
    >
      <ListCard>
        <OptionalDateField {...form} name="startDate" />
        {isRecurring(values) && (
          <DateField
            label={t('common.fields.trialEndDate')}
            presets="months"
            value={values.trialEndDate}
            onChange={(date) => onChange(selectTrialEndDate(values, date))}
            onClear={() => onChange(selectTrialEndDate(values, null))}
          />
        )}
        <NoticePeriodField {...form} />
        <OptionalDateField {...form} name="termEndDate" />
        {isRecurring(values) && <OptionalDateField {...form} name="lastPaymentDate" />}
      </ListCard>
    </FoldedGroup>
  );
}

function BillingGroup({ canCorrectReimbursement, ...form }: OptionalFieldsProps): ReactElement {
  const { values, errors, onChange } = form;
  const { t } = useLocalizer();
  return (
    <FoldedGroup
      {...form}
      icon="credit-card-outline"
      title={t('items.editor.groups.billing')}
      summary={t('items.editor.groups.billingSummary')}
      fieldNames={['paymentMethod', 'reimbursementText', 'billingMonths', 'amountVaries']}
    >
      <SubjectField {...form} kind="paymentMethod" />
      <TextField
        label={t('common.fields.reimbursement')}
        placeholder={t('items.editor.reimbursementPlaceholder')}
        inputMode="decimal"
        value={values.reimbursementText}
        onChangeText={(reimbursementText) => onChange({ reimbursementText })}
        error={errors.reimbursementText}
      />
      {canCorrectReimbursement && (
        <ListCard>
          <SwitchRow
            title={t('items.editor.correctReimbursement')}
            subtitle={t('items.editor.correctReimbursementHint')}
            value={values.correctsReimbursement}
            onValueChange={(correctsReimbursement) => onChange({ correctsReimbursement })}
          />
        </ListCard>
      )}
      {isRecurring(values) && (
        <ListCard>
          {isBilledEveryMonth(values) && <BillingMonthsField {...form} />}
          {isBilledByMonth(values) && values.nextDate !== null && (
            <SwitchRow
              title={t('items.editor.lastDayOfMonth')}
              value={values.billingDay === MAX_DAY_OF_MONTH}
              onValueChange={(isLastDay) => onChange(selectLastDayOfMonth(values, isLastDay))}
            />
          )}
          <SwitchRow
            title={t('payments.amountVaries')}
            value={values.amountVaries}
            onValueChange={(amountVaries) => onChange({ amountVaries })}
          />
        </ListCard>
      )}
    </FoldedGroup>
  );
}

function ProviderGroup(form: ItemFormProps): ReactElement {
  const { t } = useLocalizer();
  // The catalogue fills in the name and the website, which are no reason to lengthen the form.
  const fieldNames = PROVIDER_FIELD_NAMES.filter(
    (name) => form.errors[name] || (name !== 'providerName' && name !== 'providerWebsite'),
  );
  return (
    <FoldedGroup
      {...form}
      icon="domain"
      title={t('common.fields.providerName')}
      summary={form.values.providerName || t('items.editor.groups.providerSummary')}
      fieldNames={fieldNames}
    >
      {PROVIDER_FIELD_NAMES.map((name) => (
        <ItemTextField key={name} {...form} name={name} />
      ))}
    </FoldedGroup>
  );
}

function NotesGroup(form: ItemFormProps): ReactElement {
  const { values, errors, onChange } = form;
  const { t } = useLocalizer();
  const isDocument = values.kind === 'document';
  const hasStartDate = isDocument && values.category !== 'warranty';
  const subjectKinds: SubjectKind[] = ['person', 'vehicle', ...(isDocument ? (['paymentMethod'] as const) : [])];
  const foldedKinds = subjectKinds.filter(
    (kind) => kind !== getMainSubjectKind(values) && (kind !== 'paymentMethod' || values.paymentMethod !== ''),
  );
  return (
    <FoldedGroup
      {...form}
      icon="text"
      title={t('items.editor.groups.notes')}
      summary={[...foldedKinds.map((kind) => SUBJECT_FIELDS[kind]), ...(hasStartDate ? (['startDate'] as const) : [])]
        .map((name) => t(`common.fields.${name}`))
        .join(' · ')}
      fieldNames={[
        'notes',
        ...foldedKinds.map((kind) => SUBJECT_FIELDS[kind]),
        ...(hasStartDate ? (['startDate'] as const) : []),
      ]}
    >
      <TextField
        multiline
        label={t('common.fields.notes')}
        value={values.notes}
        onChangeText={(notes) => onChange({ notes })}
        error={errors.notes}
      />
      {foldedKinds.map((kind) => (
        <SubjectField key={kind} {...form} kind={kind} />
      ))}
      {hasStartDate && (
        <ListCard>
          <OptionalDateField {...form} name="startDate" />
        </ListCard>
      )}
    </FoldedGroup>
  );
}

/** The rarely used fields, in groups that are folded until the user opens them or they have a value. */
export function OptionalFields({ canCorrectReimbursement, ...form }: OptionalFieldsProps): ReactElement {
  const { kind, category, providerName } = form.values;
  const isDocument = kind === 'document';
  const hasProvider = !isDocument || ['warranty', 'payment_card', 'health_card', 'other'].includes(category);
  return (
    <>
      {!isDocument && <ContractGroup {...form} />}
      {!isDocument && <BillingGroup {...form} canCorrectReimbursement={canCorrectReimbursement} />}
      {(hasProvider || providerName !== '') && <ProviderGroup {...form} />}
      <NotesGroup {...form} />
    </>
  );
}
