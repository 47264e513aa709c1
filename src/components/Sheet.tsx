import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ThemeScope } from './ThemeScope';

export interface SheetProps {
  isVisible: boolean;
  title?: string;
  message?: string;
  /** Called for the backdrop and the Android back button. */
  onClose: () => void;
  /** Called once the sheet is gone. iOS cannot present another sheet before then. */
  onClosed?: () => void;
}

export function Sheet({
  isVisible,
  title,
  message,
  onClose,
  onClosed,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  // Modal reports its dismissal on iOS only.
  const reportsDismissal = Platform.OS === 'ios';
  const wasVisible = useRef(isVisible);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasVisible.current && !isVisible && !reportsDismissal) {
      notifyClosed();
    }
    wasVisible.current = isVisible;
  }, [isVisible, reportsDismissal]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={reportsDismissal ? onClosed : undefined}
    >
      <ThemeScope>
        <View className="flex-1 bg-scrim">
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <Pressable
              role="button"
              aria-label={t('actions.close')}
              onPress={onClose}
              className="grow"
              style={{ minHeight: insets.top + 44 }}
            />
            <View
              className="shrink rounded-t-sheet border-x border-t border-border bg-background"
              onAccessibilityEscape={onClose}
            >
              <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-5 pt-6" style={{ paddingBottom: insets.bottom + 16 }}>
                  {title !== undefined && (
                    <AppText role="heading" variant="heading" numberOfLines={4}>
                      {title}
                    </AppText>
                  )}
                  {message !== undefined && (
                    <AppText color="textMuted" className="mb-1">
                      {message}
                    </AppText>
                  )}
                  {children}
                </View>
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </View>
      </ThemeScope>
    </Modal>
  );
}
