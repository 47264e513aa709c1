import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ToastOptions } from '../contexts/ToastContext';
import { SCREEN_PADDING } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DURATION_MS = 3_500;
const EXTENDED_DURATION_MS = 7_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions>();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.isError ? EXTENDED_DURATION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{
            position: 'absolute',
            start: SCREEN_PADDING,
            end: SCREEN_PADDING,
            bottom: insets.bottom + BOTTOM_OFFSET,
          }}
        >
          <View className="min-h-button flex-row items-center gap-3 rounded-field bg-text px-4">
            <Icon icon={toast.isError ? CircleAlert : CircleCheck} color="background" />
            <AppText variant="captionStrong" color="background" className="flex-1 py-3">
              {toast.message}
            </AppText>
            {toast.action && (
              <Pressable
                role="button"
                onPress={runAction}
                className="min-h-touch min-w-touch items-center justify-center active:opacity-70"
              >
                <AppText variant="caption" face="bold" color="background" className="underline">
                  {toast.action.label}
                </AppText>
              </Pressable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}
