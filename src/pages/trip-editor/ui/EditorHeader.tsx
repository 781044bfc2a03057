import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, Pressable, StackHeader } from '@/shared/ui';

import type { EditorParams } from '../model/useEditorSubject';

interface EditorHeaderProps {
  mode: EditorParams['mode'];
  highlightCount: number;
  onShowHighlight: () => void;
}

export function EditorHeader({ mode, highlightCount, onShowHighlight }: EditorHeaderProps) {
  const { t } = useTranslation('editor');
  const navigation = useAppNavigation();
  const label = t('toCheck', { count: highlightCount });
  const counter = highlightCount > 0 && (
    <Pressable aria-label={label} onPress={onShowHighlight} className="min-h-11 justify-center">
      <Badge label={label} tone="warning" icon="alert-circle" />
    </Pressable>
  );
  return <StackHeader title={t(`title.${mode}`)} onBack={() => navigation.goBack()} actions={counter} />;
}
