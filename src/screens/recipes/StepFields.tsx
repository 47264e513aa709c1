import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { NumberBadge } from '../../components/NumberBadge';
import { SectionLabel } from '../../components/SectionLabel';
import { RECIPE_LIMITS } from '../../services/recipes/recipe';
import { moveItemUp, removeItem, replaceItem } from './editorForm';

interface StepFieldsProps {
  steps: string[];
  onChange: (steps: string[]) => void;
}

export function StepFields({ steps, onChange }: StepFieldsProps) {
  const { t } = useTranslation('recipes');

  return (
    <>
      <SectionLabel>{t('recipe.steps')}</SectionLabel>
      {steps.map((step, index) => (
        <Card key={index} className="flex-row items-start gap-3 py-1 pe-1 ps-4">
          <View className="pt-2.5">
            <NumberBadge value={index + 1} />
          </View>
          <AppTextInput
            aria-label={t('editor.step', { number: index + 1 })}
            placeholder={t('editor.stepPlaceholder')}
            value={step}
            autoFocus={step === ''}
            multiline
            textAlignVertical="top"
            maxLength={RECIPE_LIMITS.stepLength}
            onChangeText={text => onChange(replaceItem(steps, index, text))}
            className="min-h-[88px] flex-1 py-2.5"
          />
          <View className="-ms-3">
            <IconButton
              icon={X}
              variant="plain"
              label={t('editor.removeStep', { number: index + 1 })}
              onPress={() => onChange(removeItem(steps, index))}
            />
            {index > 0 && (
              <IconButton
                icon={ArrowUp}
                variant="plain"
                label={t('editor.moveStepUp', { number: index + 1 })}
                onPress={() => onChange(moveItemUp(steps, index))}
              />
            )}
          </View>
        </Card>
      ))}
      <Button
        label={t('editor.addStep')}
        icon={Plus}
        variant="tinted"
        isCompact
        isDisabled={steps.length >= RECIPE_LIMITS.stepCount}
        onPress={() => onChange([...steps, ''])}
      />
    </>
  );
}
