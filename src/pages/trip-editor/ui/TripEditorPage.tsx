import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { useLocalState } from '@/shared/storage';
import { EmptyState, Screen, SkeletonList } from '@/shared/ui';

import { useEditorSubject, type EditorParams } from '../model/useEditorSubject';
import { EditorHeader } from './EditorHeader';
import { TripForm } from './TripForm';

function TripEditor({ params }: { params: EditorParams }) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const subject = useEditorSubject(params);
  const isHistoryLoaded = useLocalState((state) => state.isHistoryLoaded);
  if (subject) return <TripForm params={params} subject={subject} />;
  return (
    <Screen header={<EditorHeader mode={params.mode} />}>
      {isHistoryLoaded ? (
        <EmptyState
          icon="document-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}

export function TripEditorPage() {
  const params = useRouteParams<'TripEditor'>();
  // Navigating to the open editor replaces its parameters, and one trip's edits must not reach another.
  return <TripEditor key={JSON.stringify({ ...params, missingFields: undefined })} params={params} />;
}
