import { View } from 'react-native';

import { useDeviceServices, type LocalFile } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { Banner, Button, Card, showErrorToast, showToast, TextInput } from '@/shared/ui';

import { usePanelHeight } from '../model/usePanelHeight';

const INPUT_STYLE = { flex: 0, flexBasis: 'auto', paddingHorizontal: 16, paddingTop: 0 } as const;

interface TextPanelProps {
  text: string;
  isDictating: boolean;
  onChange: (text: string) => void;
  /** Receives a copied screenshot. */
  onImagePasted: (image: LocalFile) => void;
}

export function TextPanel({ text, isDictating, onChange, onImagePasted }: TextPanelProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { clipboard } = useDeviceServices();
  const height = usePanelHeight();

  async function pasteClipboard(): Promise<void> {
    const copiedText = await clipboard.readText();
    if (copiedText.trim() !== '') {
      if (!text.includes(copiedText))
        onChange(text.trim() === '' ? copiedText : `${text.trimEnd()}\n\n${copiedText}`);
      return;
    }
    const image = await clipboard.readImage();
    if (image) onImagePasted(image);
    else showErrorToast(t('text.nothingToPaste'));
  }

  function clearText(): void {
    onChange('');
    showToast({
      message: t('text.cleared'),
      action: { label: t('common:undo'), onPress: () => onChange(text) },
    });
  }

  return (
    <>
      {isDictating && (
        <Banner tone="accent" icon="mic" title={t('text.dictateTitle')} message={t('text.dictateMessage')} />
      )}
      <Card isFlush className="pt-4">
        <TextInput
          multiline
          autoFocus={isDictating}
          autoCorrect={false}
          aria-label={t('text.label')}
          placeholder={t('text.placeholder')}
          value={text}
          onChangeText={onChange}
          style={[INPUT_STYLE, { height }]}
        />
        <View className="flex-row gap-2 p-3">
          <Button
            variant={text === '' ? 'primary' : 'soft'}
            icon="clipboard-outline"
            label={t('text.paste')}
            onPress={pasteClipboard}
            className="flex-1"
          />
          {text !== '' && (
            <Button
              variant="soft"
              icon="close"
              label={t('common:clear')}
              onPress={clearText}
              className="flex-1"
            />
          )}
        </View>
      </Card>
    </>
  );
}
