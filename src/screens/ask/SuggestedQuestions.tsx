import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useSuggestedQuestions } from '../../hooks/chat/useSuggestedQuestions';

interface SuggestedQuestionsProps {
  count: number;
  onAsk: (question: string) => void;
}

export function SuggestedQuestions({ count, onAsk }: SuggestedQuestionsProps) {
  const questions = useSuggestedQuestions().slice(0, count);
  return (
    <View className="gap-2">
      {questions.map(question => (
        <Pressable
          key={question}
          role="button"
          onPress={() => onAsk(question)}
          className="min-h-touch flex-row items-center gap-2.5 rounded-field bg-primaryMuted px-4 py-2.5 active:opacity-70"
        >
          <Icon icon={Sparkles} size={16} color="primary" />
          <AppText variant="captionStrong" color="primary" className="flex-1">
            {question}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
