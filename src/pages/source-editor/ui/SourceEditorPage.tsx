import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { findDuplicateSource, sourceCollection, useSource, useSources, type Source } from '@/entities/source';
import { CustomerEditor, UnavailableCustomerScreen, useSourceTrips } from '@/features/customer-records';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';

import { createSourceSchema, toFormValues, type EditableSource } from '../model/source-form';
import { ArchiveRow } from './ArchiveRow';
import { SourceFields } from './SourceFields';

function SourceForm({ source }: { source: Source | undefined }) {
  const { t } = useTranslation(['source', 'trip']);
  const navigation = useAppNavigation();
  const { regionCode } = useDeviceServices().getLocale();
  const sources = useSources();
  const trips = useSourceTrips(source?.id);
  const form = useForm({
    resolver: zodResolver(createSourceSchema(regionCode)),
    defaultValues: toFormValues(source ?? (sourceCollection.defaults as EditableSource), regionCode),
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const record = findDuplicateSource(sources, name, source?.id);

  return (
    <FormProvider {...form}>
      <CustomerEditor
        title={t(source ? 'editor.editTitle' : 'editor.newTitle')}
        collection={sourceCollection}
        customer={source}
        identityField="name"
        duplicate={record && { record, warning: t('editor.duplicateName', { name: record.name }) }}
        tripCount={trips?.length}
        merge={{
          title: t('editor.merge'),
          hint: t('editor.mergeHint'),
          records: sources,
          getSubtitle: ({ type }) => t(`trip:sourceType.${type}`),
          getTargetFields: ({ isArchived }, target) => ({ isArchived: isArchived && target.isArchived }),
        }}
        extraRow={source && <ArchiveRow source={source} />}
        onOpen={(sourceId) => navigation.replace('SourceDetail', { sourceId })}
        renderFields={(nameStatus) => <SourceFields nameStatus={nameStatus} />}
      />
    </FormProvider>
  );
}

export function SourceEditorPage() {
  const { sourceId = null } = useRouteParams<'SourceEditor'>();
  const source = useSource(sourceId);
  return sourceId !== null && !source ? <UnavailableCustomerScreen /> : <SourceForm source={source} />;
}
