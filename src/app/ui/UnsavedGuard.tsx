import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { copy } from './copy.ts';
import { ConfirmSheet } from './Sheet.tsx';

interface Props {
  hasChanges: boolean;
  /** Once this is true the screen closes, with no question. */
  isSaved?: boolean;
}

/** Asks before a form's screen is left, by button or by gesture, with changes that are not saved. */
export function UnsavedGuard({ hasChanges, isSaved = false }: Props): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={copy.unsaved.title}
      message={copy.unsaved.message}
      confirmLabel={copy.unsaved.leave}
      cancelLabel={copy.unsaved.stay}
      tone="danger"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
