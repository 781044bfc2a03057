import { Button } from '@/shared/ui';

/** Reveals or adds a field. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <Button variant="text" icon="add" label={label} onPress={onPress} className="-my-2.5 self-start" />;
}
