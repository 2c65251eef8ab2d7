import type { ViewProps } from 'react-native';

/** Makes a view one progress bar to a screen reader, whatever its shape. */
export function progressProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}
