import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../Button.tsx';
import { copy } from './copy.ts';

/** Ends an entry's form: the visible twin of the swipe on its row. */
export function DeleteButton({
  label = copy.deleteEntry,
  onPress,
}: {
  label?: string;
  onPress: () => void;
}): ReactNode {
  return <Button label={label} icon={Trash} variant="plain" tone="danger" onPress={onPress} />;
}
