import type { Source } from '@/entities/source';
import { useLinkActions } from '@/features/trip-contact';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, StackHeader } from '@/shared/ui';

export function SourceHeader({ source: { id: sourceId, phone } }: { source: Source }) {
  const { t } = useTranslation(['tripContact', 'common']);
  const navigation = useAppNavigation();
  const { startCall } = useLinkActions();
  const openEditor = () => navigation.navigate('SourceEditor', { sourceId });
  return (
    <StackHeader
      onBack={navigation.goBack}
      actions={
        <>
          {phone !== null && (
            <IconButton icon="call-outline" label={t('call')} onPress={() => startCall(phone)} />
          )}
          <IconButton icon="create-outline" label={t('common:edit')} onPress={openEditor} />
        </>
      }
    />
  );
}
