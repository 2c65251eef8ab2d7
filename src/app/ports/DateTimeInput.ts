import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, by mode. */
  value: string;
  /** The value as the app words it, for platforms whose picker is a dialog behind a button. */
  text: string;
  max?: string;
  onChange: (value: string) => void;
  look: {
    scheme: 'light' | 'dark';
    color: string;
    accent: string;
    fontFamily: string;
    fontSize: number;
  };
}

/** The platform's own picker. The kit draws the label, the frame and any error around it. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
