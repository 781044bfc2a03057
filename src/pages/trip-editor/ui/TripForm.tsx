import { useEffect, useEffectEvent } from 'react';
import { Keyboard, View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Banner, Screen } from '@/shared/ui';
import { ConflictSheet } from '@/widgets/conflict-sheet';
import { OrderSource } from '@/widgets/order-source';

import { EditorContext } from '../model/editor-context';
import type { FieldName } from '../model/form-values';
import { useEditorForm } from '../model/useEditorForm';
import { useEditorSave } from '../model/useEditorSave';
import type { EditorParams, EditorSubject } from '../model/useEditorSubject';
import { useFieldScroll } from '../model/useFieldScroll';
import { DistanceSection, NeedsSection } from './DetailSections';
import { DirectionField } from './DirectionField';
import { DuplicateNotice } from './DuplicateNotice';
import { EditorHeader } from './EditorHeader';
import { FlightSection } from './FlightSection';
import { MoneySection } from './MoneySection';
import { PassengerSection } from './PassengerSection';
import { NextTripActions, SaveButtons } from './SaveActions';
import { WhenSection } from './WhenSection';
import { WhereSection } from './WhereSection';

export function TripForm({ params, subject }: { params: EditorParams; subject: EditorSubject }) {
  const { t } = useTranslation('editor');
  const editor = useEditorForm(subject);
  const { scrollRef, contentRef, getAnchorRef, scrollToFirst } = useFieldScroll();
  const highlightedFields = Object.keys(editor.highlights) as FieldName[];

  function showFirstField(fields: FieldName[]): void {
    Keyboard.dismiss();
    scrollToFirst(fields);
  }
  const { saveTrip, sheetProps } = useEditorSave(subject, editor, showFirstField);

  const showMissingFields = useEffectEvent(() =>
    editor.validateForm({ isConfirming: true }).then(showFirstField),
  );
  const isConfirmationBlocked = params.mode === 'edit' && Boolean(params.missingFields?.length);
  useEffect(() => {
    if (isConfirmationBlocked) void showMissingFields();
  }, [isConfirmationBlocked]);

  return (
    <EditorContext value={{ ...editor, subject, getAnchorRef }}>
      <Screen
        scrollRef={scrollRef}
        header={
          <EditorHeader
            mode={params.mode}
            highlightCount={highlightedFields.length}
            onShowHighlight={() => showFirstField(highlightedFields)}
          />
        }
        footer={<SaveButtons onSave={saveTrip} />}
      >
        <View ref={contentRef} collapsable={false} className="gap-3">
          {subject.wasDeleted && <Banner icon="trash-outline" tone="warning" message={t('wasDeleted')} />}
          <OrderSource
            captureId={subject.input.captureId}
            tripId={subject.order?.tripId}
            orderText={subject.input.orderText}
            uncertainFields={Object.values(editor.highlights).map(({ spanField }) => spanField)}
            isCollapsible={subject.input.status !== 'pending'}
          />
          {!subject.isStored && <DuplicateNotice />}
          <DirectionField />
          <WhenSection />
          <WhereSection />
          <PassengerSection />
          <FlightSection />
          <MoneySection />
          <NeedsSection />
          <DistanceSection />
          {!subject.isReview && <NextTripActions onSave={saveTrip} />}
        </View>
      </Screen>
      <ConflictSheet {...sheetProps} />
    </EditorContext>
  );
}
