import { useWindowDimensions, View } from 'react-native';

import { RouteMarkers } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { Badge, Card, Icon, Text } from '@/shared/ui';

const MIN_HEIGHT_FOR_EXAMPLE = 760;

function ExampleTrip() {
  const { t } = useTranslation('signIn', { keyPrefix: 'example' });
  return (
    <View aria-hidden className="gap-4">
      <View className="self-start rounded-card rounded-bl bg-hero-tint px-3.5 py-2.5">
        <Text variant="callout" color="on-hero">
          {t('message')}
        </Text>
      </View>
      <Card variant="outlined" className="ml-7 gap-1.5">
        <View className="flex-row gap-2.5">
          <View className="justify-between">
            <Text weight="bold" isTabular>
              06:30
            </Text>
            <Text variant="footnote" color="muted" isTabular>
              07:20
            </Text>
          </View>
          <RouteMarkers className="gap-0.5 px-1 py-1.5" />
          <View className="flex-1 gap-1.5">
            <Text weight="semibold">{t('origin')}</Text>
            <Text color="secondary">{t('destination')}</Text>
          </View>
        </View>
        <View className="flex-row items-center justify-between">
          <Text variant="footnote" color="muted">
            {t('details')}
          </Text>
          <Badge tone="success" icon="checkmark-circle" label={t('verdict')} />
        </View>
      </Card>
    </View>
  );
}

/** `isCompact` leaves out the example, as a short screen does, to keep the form above the fold. */
export function SignInHero({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('signIn');
  const { height, fontScale } = useWindowDimensions();
  const hasExample = !isCompact && height / fontScale >= MIN_HEIGHT_FOR_EXAMPLE;
  return (
    <View className={hasExample ? 'gap-4 px-6 pb-12 pt-7' : 'gap-4 px-6 py-7'}>
      <View className="flex-row items-center gap-2">
        <View className="h-10 w-10 items-center justify-center rounded-control bg-accent">
          <Icon name="car-sport" size={22} color="on-accent" />
        </View>
        <Text variant="heading" color="on-hero">
          Landside
        </Text>
      </View>
      <Text role="heading" variant="title" color="on-hero" maxFontSizeMultiplier={1.3}>
        {t('headline')}
      </Text>
      {hasExample && <ExampleTrip />}
    </View>
  );
}
