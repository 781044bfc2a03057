import { useTranslation } from '@/shared/i18n';
import { findFoldedRanges, joinParts } from '@/shared/lib/text';
import { Divider, HighlightedText, IconTile, ListRow, type IconName } from '@/shared/ui';

import type { AddressOption } from '../model/address-option';

const ICONS: Record<AddressOption['kind'], IconName> = {
  passenger: 'person-outline',
  past: 'time-outline',
  home: 'home-outline',
  airport: 'airplane-outline',
  terminal: 'airplane-outline',
  station: 'train-outline',
  port: 'boat-outline',
  sight: 'camera-outline',
  hotel: 'bed-outline',
  address: 'location-outline',
  street: 'location-outline',
  district: 'map-outline',
  city: 'map-outline',
};

interface AddressOptionRowProps {
  option: AddressOption;
  query: string;
  onPress: () => void;
}

export function AddressOptionRow({
  option: { address, kind, detail },
  query,
  onPress,
}: AddressOptionRowProps) {
  const { t } = useTranslation('place');
  const isOwnAddress = kind === 'passenger' || kind === 'past' || kind === 'home';
  return (
    <>
      <ListRow
        leading={<IconTile icon={ICONS[kind]} tone={isOwnAddress ? 'accent' : 'neutral'} size={36} />}
        title={<HighlightedText text={address.text} ranges={findFoldedRanges(address.text, query)} />}
        subtitle={joinParts([isOwnAddress && t(`kind.${kind}`), detail])}
        hasChevron={false}
        onPress={onPress}
      />
      <Divider className="ml-12" />
    </>
  );
}
