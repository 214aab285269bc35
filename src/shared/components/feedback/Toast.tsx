import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../../createRequiredContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress(): void };
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 96;

const [ToastContext, useToast] = createRequiredContext<(toast: Toast) => void>('ToastContext');
export { useToast };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const runAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          role="status"
          className="absolute inset-x-4 min-h-12 flex-row items-center gap-2.5 rounded-card border border-disabled bg-elevated px-4"
          style={{
            bottom: insets.bottom + BOTTOM_OFFSET,
            pointerEvents: toast.action ? 'auto' : 'none',
          }}
        >
          <Icon
            name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
            tone={toast.tone ?? 'success'}
          />
          <Text size="sm" weight="medium" className="flex-1 py-3">
            {toast.message}
          </Text>
          {toast.action && (
            <Pressable
              role="button"
              onPress={runAction}
              className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
            >
              <Text size="sm" weight="bold" tone="primary">
                {toast.action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </ToastContext>
  );
}
