import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useTextScale } from '../hooks/useTextScale';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** A non-interactive value or badge. It wraps below the title when the row is narrow. */
  value?: ReactNode;
  /** A control with its own accessible name, such as a Toggle. It replaces the chevron. */
  control?: ReactNode;
  titleLineCount?: number;
  hasChevron?: boolean;
  /** The row opens a web page, so an external link icon replaces the chevron. */
  isExternalLink?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

const MIN_TEXT_WIDTH = 112;
const CONTENT_CLASS = 'min-h-button flex-1 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  control,
  titleLineCount,
  onPress,
  onLongPress,
  isExternalLink = false,
  hasChevron = onPress !== undefined && !control && tone !== 'danger',
}: ListRowProps) {
  const textScale = useTextScale();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * textScale }}>
          <AppText
            variant="bodyStrong"
            color={tone === 'danger' ? 'danger' : 'text'}
            numberOfLines={titleLineCount}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value}
      </View>
      {hasChevron && (
        <Icon
          icon={isExternalLink ? ExternalLink : ChevronRight}
          size={18}
          color="textMuted"
          isDirectional
        />
      )}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          onLongPress={onLongPress}
          className={`${CONTENT_CLASS} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={CONTENT_CLASS}>
          {content}
        </View>
      )}
      {control && <View className="-ms-2 pe-3">{control}</View>}
    </View>
  );
}
