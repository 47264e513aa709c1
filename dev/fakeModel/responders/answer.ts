import type { Language } from '../../../src/domain/language';

interface PromptSource {
  number: number;
  kind: 'guide' | 'ruling' | 'passage';
  reference: string;
  text: string;
  movement?: string;
  positions?: Record<string, string>;
  customs?: Record<string, string>;
}

export interface AnswerData {
  language: Language;
  movement: string;
  sources: PromptSource[];
}

const EXCERPT_LENGTH = 200;

const GROUP_NAMES: Record<string, Record<Language, string>> = {
  orthodox: { en: 'Orthodox', fr: 'Orthodoxe', he: 'אורתודוקסי' },
  conservative: { en: 'Conservative', fr: 'Massorti', he: 'קונסרבטיבי' },
  reform: { en: 'Reform', fr: 'Libéral', he: 'רפורמי' },
  reconstructionist: { en: 'Reconstructionist', fr: 'Reconstructionniste', he: 'רקונסטרוקטיבי' },
  ashkenazi: { en: 'Ashkenazi', fr: 'Ashkénaze', he: 'אשכנזים' },
  sephardi: { en: 'Sephardi', fr: 'Séfarade', he: 'ספרדים' },
};

const NO_SOURCE_REPLY: Record<Language, string> = {
  en: 'I found nothing on this in the library.',
  fr: 'Je n’ai rien trouvé à ce sujet dans la bibliothèque.',
  he: 'לא מצאתי דבר על כך בספרייה.',
};

function describeTopic(topic: PromptSource, { language, movement, sources }: AnswerData): string[] {
  const citeRuling = (group: string) => {
    const ruling = sources.find(source => source.movement === group);
    return ruling ? `[${ruling.number}]` : '';
  };
  const ownPosition = topic.positions?.[movement];
  const otherViews = Object.entries({ ...topic.positions, ...topic.customs })
    .filter(([group]) => group !== movement)
    .map(([group, text]) => `> **${GROUP_NAMES[group]?.[language]}** ${text}${citeRuling(group)}`);
  return [
    ownPosition ? `${ownPosition}${citeRuling(movement)}` : '',
    `${topic.text}[${topic.number}]`,
    otherViews.join('\n>\n'),
  ];
}

function quotePassage({ reference, text, number }: PromptSource): string {
  const excerpt =
    text.length > EXCERPT_LENGTH
      ? `${text.slice(0, text.lastIndexOf(' ', EXCERPT_LENGTH))}…`
      : text;
  return `**${reference}**: “${excerpt}”[${number}]`;
}

/** Rearranges the first topic and the first passage of the prompt. It never reads the question. */
export function createAnswer(data: AnswerData): string {
  const topic = data.sources.find(source => source.kind === 'guide');
  const passage = data.sources.find(source => source.kind === 'passage');
  const paragraphs = [
    ...(topic ? describeTopic(topic, data) : []),
    passage && quotePassage(passage),
  ];
  return paragraphs.filter(Boolean).join('\n\n') || NO_SOURCE_REPLY[data.language];
}
