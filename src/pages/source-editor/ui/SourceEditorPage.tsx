import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { findDuplicateSource, sourceCollection, useSource, useSources, type Source } from '@/entities/source';
import {
  ContactFields,
  FormTextField,
  MergePicker,
  pickEditedFields,
  UnavailableCustomerScreen,
  useCustomerActions,
} from '@/features/customer-records';
import { useCommit } from '@/shared/commit';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { listDistinctRecords } from '@/shared/lib/merge';
import { foldText } from '@/shared/lib/text';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { createChange } from '@/shared/storage';
import { Button, Screen, StackHeader, useLeaveGuard, type FieldStatus } from '@/shared/ui';

import { createSourceSchema, toFormValues, type SourceFields } from '../model/source-form';
import { SourceActions } from './SourceActions';
import { DefaultsCard, TypeField } from './SourceFields';

function SourceForm({ source }: { source: Source | undefined }) {
  const { t } = useTranslation(['source', 'customers', 'common', 'trip']);
  const navigation = useAppNavigation();
  const { createId, getLocale } = useDeviceServices();
  const sources = useSources();
  const commit = useCommit();
  const [initialSource] = useState(source);
  const [isMerging, setIsMerging] = useState(false);
  const { regionCode } = getLocale();
  const form = useForm({
    resolver: zodResolver(createSourceSchema(regionCode)),
    defaultValues: toFormValues(source ?? (sourceCollection.defaults as SourceFields), regionCode),
  });
  const { allowLeave } = useLeaveGuard(form.formState.isDirty);
  const { mergeCustomer, deleteCustomer } = useCustomerActions(sourceCollection, allowLeave);
  const name = useWatch({ control: form.control, name: 'name' });
  const duplicate = findDuplicateSource(sources, name, source?.id);

  function openSource(sourceId: string): void {
    allowLeave();
    if (source) navigation.goBack();
    else navigation.replace('SourceDetail', { sourceId });
  }

  function getNameStatus(): FieldStatus {
    if (!duplicate) return {};
    const action = source
      ? { label: t('customers:merge.into', { name: duplicate.name }), onPress: () => setIsMerging(true) }
      : {
          label: t('customers:form.open', { name: duplicate.name }),
          onPress: () => openSource(duplicate.id),
        };
    return { warning: t('editor.duplicateName', { name: duplicate.name }), action };
  }

  async function saveSource(fields: SourceFields): Promise<void> {
    if (duplicate && foldText(fields.name) !== foldText(initialSource?.name ?? '')) {
      return form.setError('name', { message: getNameStatus().warning }, { shouldFocus: true });
    }
    const id = source?.id ?? createId();
    if (await commit([createChange(sourceCollection, id, pickEditedFields(fields, initialSource))]))
      openSource(id);
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <StackHeader
            title={t(source ? 'editor.editTitle' : 'editor.newTitle')}
            backKind="close"
            onBack={navigation.goBack}
          />
        }
        footer={<Button label={t('common:save')} onPress={form.handleSubmit(saveSource)} className="grow" />}
      >
        <FormTextField
          name="name"
          label={t('customers:form.sourceName')}
          placeholder={t('editor.namePlaceholder')}
          {...getNameStatus()}
        />
        <TypeField />
        <DefaultsCard />
        <ContactFields notesPlaceholder={t('editor.notesPlaceholder')} />
        {source && (
          <SourceActions
            source={source}
            onMerge={() => setIsMerging(true)}
            onDelete={() => deleteCustomer(source)}
          />
        )}
      </Screen>
      {source && isMerging && (
        <MergePicker
          duplicate={source}
          candidates={listDistinctRecords(sources)}
          initialTarget={duplicate}
          getSubtitle={({ type }) => t(`trip:sourceType.${type}`)}
          onMerge={(target) =>
            mergeCustomer(source, target, { isArchived: source.isArchived && target.isArchived })
          }
          onClose={() => setIsMerging(false)}
        />
      )}
    </FormProvider>
  );
}

export function SourceEditorPage() {
  const { sourceId = null } = useRouteParams<'SourceEditor'>();
  const source = useSource(sourceId);
  return sourceId !== null && !source ? <UnavailableCustomerScreen /> : <SourceForm source={source} />;
}
