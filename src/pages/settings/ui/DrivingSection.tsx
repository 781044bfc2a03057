import { useMoneyFormatter, useSettings } from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { ListGroup, ListRow, SectionTitle } from '@/shared/ui';

import { CurrencyRow } from './CurrencyRow';

export function DrivingSection() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const { homeText, costPerKm } = useSettings();
  const formatMoney = useMoneyFormatter();
  const openForm = () => navigation.navigate('HomeAndCost', { isFirstRun: false });
  return (
    <>
      <SectionTitle title={t('section.driving')} />
      <ListGroup>
        <ListRow
          title={t('homeBase')}
          icon="home-outline"
          subtitle={homeText}
          value={homeText ? undefined : t('common:notSet')}
          onPress={openForm}
        />
        <ListRow
          title={t('costPerKm')}
          icon="speedometer-outline"
          value={costPerKm === null ? t('common:notSet') : formatMoney(costPerKm)}
          onPress={openForm}
        />
        <CurrencyRow />
      </ListGroup>
    </>
  );
}
