import { useTranslation } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

import type { PasteState } from '../model/usePastedOrders';

export function PasteBanner({ state, onNextOrder }: { state: PasteState; onNextOrder: () => void }) {
  const { t } = useTranslation('fitCheck');
  if (state.kind === 'failed')
    return <Banner tone="warning" icon="alert-circle" title={state.title} message={state.message} />;
  if (state.kind === 'idle' || state.orders.length === 1) return null;
  return (
    <Banner
      tone="accent"
      icon="albums-outline"
      title={t('paste.several', { count: state.orders.length })}
      message={t('paste.position', { position: state.index + 1 })}
      action={{ label: t('paste.next'), onPress: onNextOrder }}
    />
  );
}
