import { UnavailableTripScreen } from '@/entities/trip';
import { useRouteParams } from '@/shared/navigation';

import { useEditorSubject, type EditorParams } from '../model/useEditorSubject';
import { TripForm } from './TripForm';

function TripEditor({ params }: { params: EditorParams }) {
  const subject = useEditorSubject(params);
  return subject ? <TripForm params={params} subject={subject} /> : <UnavailableTripScreen />;
}

export function TripEditorPage() {
  const params = useRouteParams<'TripEditor'>();
  // Navigating to the open editor replaces its parameters, and one trip's edits must not reach another.
  return <TripEditor key={JSON.stringify({ ...params, missingFields: undefined })} params={params} />;
}
