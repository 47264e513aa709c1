import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useDirection } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
  isFilled?: boolean;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isDirectional,
  isFilled,
}: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && isDirectional;

  return (
    <View aria-hidden style={{ transform: [{ scaleX: isMirrored ? -1 : 1 }] }}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
