import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'onClosed'> {
  actions: SheetAction[];
}

/** A menu. The selected action runs after the sheet has closed, so keep this component mounted. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { t } = useTranslation();
  const selectedAction = useRef<SheetAction>(undefined);

  function selectAction(action: SheetAction) {
    selectedAction.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction() {
    selectedAction.current?.onPress();
    selectedAction.current = undefined;
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedAction}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
      <Button label={t('actions.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
