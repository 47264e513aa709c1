import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/ThemeContext';

export const SKIP_MS = 15_000;

interface SkipButtonProps {
  direction: 'back' | 'forward';
  onSkip: (offsetMs: number) => void;
}

export function SkipButton({ direction, onSkip }: SkipButtonProps) {
  const { t } = useTranslation('recorder');
  const { colors } = useTheme();
  const isBack = direction === 'back';
  const Arrow = isBack ? RotateCcw : RotateCw;
  return (
    <Pressable
      role="button"
      aria-label={t(isBack ? 'player.skipBack' : 'player.skipForward')}
      onPress={() => onSkip(isBack ? -SKIP_MS : SKIP_MS)}
      className="h-touch w-touch items-center justify-center active:opacity-70"
    >
      <Arrow size={40} strokeWidth={1.1} color={colors.heroText} />
      <View className="absolute inset-0 justify-center pt-0.5">
        <AppText variant="micro" color="heroText" align="center" language="en">
          {SKIP_MS / 1000}
        </AppText>
      </View>
    </Pressable>
  );
}
