import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useToday } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Button, IconButton, LargeHeader } from '@/shared/ui';

export function TodayHeader({ tripCount }: { tripCount: number }) {
  const { t } = useTranslation(['today', 'common']);
  const { formatDay } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <LargeHeader
      title={t('common:today')}
      subtitle={joinParts([
        formatDay(useToday()),
        tripCount > 0 && t('common:tripCount', { count: tripCount }),
      ])}
      actions={
        <>
          <Button
            variant="soft"
            size="pill"
            icon="checkmark-circle-outline"
            label={t('fitCheck')}
            onPress={() => navigation.navigate('FitCheck', {})}
          />
          <IconButton
            icon="search-outline"
            label={t('common:search')}
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }
    />
  );
}
