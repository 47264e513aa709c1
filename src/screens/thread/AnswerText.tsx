import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useLanguage } from '../../contexts/LanguageContext';
import { parseAnswer, type Block, type Span } from '../../domain/chat/answerMarkdown';
import { attachPunctuation } from '../../domain/chat/displayText';
import { detectTextLanguage } from '../../domain/chat/textLanguage';
import { isRightToLeft, type Language } from '../../domain/language';
import type { MessageSource } from '../../services/chat/chatTypes';
import { useOpenSource } from '../source/useOpenSource';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NARROW_NO_BREAK_SPACE = '\u202f';

interface TextOptions {
  sources: MessageSource[];
  language: Language;
  variant: 'body' | 'caption';
}

/** An answer's Markdown. A blockquote holds the other movements' views and is rendered as an inset. */
export function AnswerText({ text, sources }: { text: string; sources: MessageSource[] }) {
  const language = detectTextLanguage(text, useLanguage());
  const blocks = useMemo(() => parseAnswer(text), [text]);
  return <Blocks blocks={blocks} sources={sources} language={language} variant="body" />;
}

function Blocks({ blocks, ...options }: TextOptions & { blocks: Block[] }) {
  return (
    <View className="gap-2.5">
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} {...options} />
      ))}
    </View>
  );
}

function BlockView({ block, ...options }: TextOptions & { block: Block }) {
  const { language, variant } = options;
  switch (block.kind) {
    case 'paragraph':
      return (
        <AppText variant={variant} language={language}>
          {block.spans.map((span, index) => (
            <SpanText key={index} span={span} {...options} />
          ))}
        </AppText>
      );
    case 'quote':
      return (
        <View className="rounded-field bg-background p-3">
          <Blocks {...options} blocks={block.blocks} variant="caption" />
        </View>
      );
    case 'list':
      return (
        <View className="gap-1.5" style={{ direction: isRightToLeft(language) ? 'rtl' : 'ltr' }}>
          {block.items.map((item, index) => (
            <View key={index} className="flex-row gap-2">
              <AppText variant={variant} language={language} color="textMuted" className="min-w-4">
                {item.marker}
              </AppText>
              <View className="flex-1">
                <Blocks {...options} blocks={item.blocks} />
              </View>
            </View>
          ))}
        </View>
      );
  }
}

function SpanText({ span, ...options }: TextOptions & { span: Span }) {
  if (span.kind === 'citation') {
    return <CitationMark sourceNumber={span.sourceNumber} {...options} />;
  }
  const text = attachPunctuation(span.text);
  return span.isBold ? (
    <AppText variant={options.variant} language={options.language} face="semibold">
      {text}
    </AppText>
  ) : (
    text
  );
}

function CitationMark({ sourceNumber, sources, language }: TextOptions & { sourceNumber: number }) {
  const { t } = useTranslation('ask');
  const openSource = useOpenSource();
  const source = sources[sourceNumber - 1];
  const digits = [...String(sourceNumber)].map(digit => SUPERSCRIPT_DIGITS[Number(digit)]).join('');

  return (
    source && (
      <AppText
        role="link"
        aria-label={t('answer.citation', { number: sourceNumber, title: source.title })}
        face="bold"
        color="primary"
        language={language}
        onPress={() => openSource(source)}
      >
        {`${NARROW_NO_BREAK_SPACE}${digits}${NARROW_NO_BREAK_SPACE}`}
      </AppText>
    )
  );
}
