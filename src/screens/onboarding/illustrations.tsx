import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Candle } from '../../components/Candle';
import { useTheme } from '../../contexts/ThemeContext';

interface IllustrationProps {
  height: number;
}

const FLAME_PATH = 'M0 0C6 9 10 16 10 24a10 11 0 0 1-20 0C-10 16-6 9 0 0Z';
const STAR_PATH = 'M0-8 2.2-2.2 8 0 2.2 2.2 0 8-2.2 2.2-8 0-2.2-2.2Z';
const SHIELD_PATH =
  'M150 34c24 20 50 29 80 30v82c0 56-32 90-80 112-48-22-80-56-80-112V64c30-1 56-10 80-30Z';
const BAR_WIDTHS = [3, 6, 3, 3, 6, 3];

function Canvas({ height, children }: PropsWithChildren<IllustrationProps>) {
  return (
    <View aria-hidden>
      <Svg width={height} height={height} viewBox="0 0 300 300">
        {children}
      </Svg>
    </View>
  );
}

function Stars({ positions }: { positions: [x: number, y: number, scale: number][] }) {
  const { colors } = useTheme();
  return positions.map(([x, y, scale]) => (
    <Path
      key={x}
      d={STAR_PATH}
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={colors.heroMuted}
    />
  ));
}

export function CandleIllustration({ height }: IllustrationProps) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-4">
      <Candle height={height * 0.66} />
      <AppText variant="title" color="heroText" maxFontSizeMultiplier={1}>
        {t('appName')}
      </AppText>
    </View>
  );
}

/** Two Shabbat candles under the sun's path, between a calendar page and a barcode. */
export function WeekIllustration({ height }: IllustrationProps) {
  const { colors } = useTheme();
  const line = {
    stroke: colors.heroMuted,
    strokeWidth: 2,
    strokeLinecap: 'round',
    fill: 'none',
  } as const;
  return (
    <Canvas height={height}>
      <Path d="M18 176a132 132 0 0 1 264 0" {...line} strokeDasharray="1 10" />
      <Circle cx="243" cy="83" r="22" fill={colors.heroOverlay} />
      <Circle cx="243" cy="83" r="12" fill={colors.heroHighlight} />
      <Stars
        positions={[
          [36, 62, 1],
          [72, 30, 0.7],
          [16, 24, 0.6],
        ]}
      />
      {[126, 174].map(x => (
        <G key={x} transform={`translate(${x} 88)`}>
          <Path d={FLAME_PATH} fill={colors.heroHighlight} />
          <Rect x="-11" y="42" width="22" height="96" rx="5" fill={colors.candleWax} />
          <Path
            d="M-18 136h36c0 10-6 15-13 17v14l14 11h-38l14-11v-14c-7-2-13-7-13-17Z"
            fill={colors.heroHighlight}
          />
        </G>
      ))}
      <Rect x="16" y="196" width="70" height="70" rx="16" fill={colors.heroOverlay} />
      <Path d="M30 221h42M39 208v5M63 208v5" {...line} strokeWidth={3} />
      {[34, 51, 68].map(x => (
        <Circle key={x} cx={x} cy="236" r="3.5" fill={colors.heroMuted} />
      ))}
      <Circle cx="34" cy="250" r="3.5" fill={colors.heroMuted} />
      <Circle cx="51" cy="250" r="5" fill={colors.heroHighlight} />
      <Rect x="214" y="196" width="70" height="70" rx="16" fill={colors.heroOverlay} />
      {BAR_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={227 + index * 8}
          y="213"
          width={width}
          height="36"
          rx="1"
          fill={colors.heroMuted}
        />
      ))}
      <Path d="M222 231h54" {...line} stroke={colors.heroHighlight} strokeWidth={3} />
    </Canvas>
  );
}

/** A candle inside a shield. */
export function PrivacyIllustration({ height }: IllustrationProps) {
  const { colors } = useTheme();
  return (
    <Canvas height={height}>
      <Circle
        cx="150"
        cy="146"
        r="138"
        stroke={colors.heroMuted}
        strokeWidth="2"
        strokeLinecap="round"
        strokeDasharray="1 10"
        fill="none"
      />
      <Path
        d={SHIELD_PATH}
        fill={colors.heroOverlay}
        stroke={colors.heroHighlight}
        strokeWidth="5"
        strokeLinejoin="round"
      />
      <Path d={FLAME_PATH} transform="translate(150 80) scale(1.3)" fill={colors.heroHighlight} />
      <Rect x="136" y="134" width="28" height="76" rx="6" fill={colors.candleWax} />
      <Stars
        positions={[
          [44, 128, 1],
          [256, 160, 0.9],
          [72, 222, 0.6],
        ]}
      />
    </Canvas>
  );
}
