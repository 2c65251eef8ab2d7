import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import type { ClearanceReason } from '#core/limits/limits.ts';
import { Button } from '../Button.tsx';
import { Notice } from '../Notice.tsx';
import { copy } from './copy.ts';

interface Props {
  reasons: readonly ClearanceReason[];
  onConfirm: () => void;
}

export function ClearanceNotice({ reasons, onConfirm }: Props): ReactNode {
  return (
    <Notice tone="brand" icon={Stethoscope} title={copy.holdTitle} message={copy.hold(reasons)}>
      <Button label={copy.cleared} onPress={onConfirm} />
    </Notice>
  );
}
