import { type CSSProperties, type ReactNode, useEffect } from 'react';
import { SECOND_MS } from '#core/time/day.ts';
import { useWatched } from '#dev/stand-ins/setting.ts';
import type { PreviewPhone } from '../previewPhone.ts';

const BUTTON: CSSProperties = {
  minWidth: 48,
  padding: 14,
  border: 0,
  background: 'none',
  color: 'inherit',
  font: 'inherit',
  cursor: 'pointer',
};

const styles = {
  banner: {
    position: 'absolute',
    inset: '10px 10px auto',
    display: 'flex',
    borderRadius: 22,
    background: 'light-dark(#ffffff, #36423f)',
    boxShadow: '0 8px 30px rgb(0 0 0 / 30%)',
    font: '15px/20px Inter-Regular',
  },
  message: { ...BUTTON, flex: 1, display: 'grid', gap: 2, paddingLeft: 18, textAlign: 'left' },
  title: { fontFamily: 'Inter-SemiBold' },
} satisfies Record<string, CSSProperties>;

/** Where a phone would show a notification. A tap opens its link, as it does there. */
export function ReminderBanner({ phone: { notifier, links } }: { phone: PreviewPhone }): ReactNode {
  const reminder = useWatched(notifier.showing);

  useEffect(() => {
    const timer = setInterval(() => notifier.deliverDue(), SECOND_MS);
    return () => clearInterval(timer);
  }, [notifier]);

  if (!reminder) return null;
  const dismiss = () => notifier.showing.set(null);
  const open = () => {
    dismiss();
    links.open(reminder.link);
  };

  return (
    <div role="alert" aria-label="Notification" style={styles.banner}>
      <button style={styles.message} onClick={open}>
        <span style={styles.title}>{reminder.title}</span>
        <span>{reminder.body}</span>
      </button>
      <button aria-label="Dismiss notification" style={BUTTON} onClick={dismiss}>
        ×
      </button>
    </div>
  );
}
