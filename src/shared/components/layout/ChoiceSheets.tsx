import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

type SheetProps = Pick<BottomSheetProps, 'isVisible' | 'title' | 'onClose'>;

interface DeferredAction {
  closeThenRun(action?: () => void): void;
  runAction(): void;
}

/** Runs a choice once its sheet has gone, so that it can open another sheet. */
function useDeferredAction(onClose: () => void): DeferredAction {
  const pendingAction = useRef<(() => void) | undefined>(undefined);
  return {
    closeThenRun(action) {
      pendingAction.current = action;
      onClose();
    },
    runAction() {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      action?.();
    },
  };
}

export type SheetAction = Omit<ListRowProps, 'trailing'>;

/** A menu. It closes itself before it calls the chosen action. */
export function ActionSheet({
  actions,
  ...sheet
}: SheetProps & { actions: SheetAction[] }): ReactElement {
  const { closeThenRun, runAction } = useDeferredAction(sheet.onClose);
  return (
    <BottomSheet {...sheet} onClosed={runAction}>
      <RowCard>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
      </RowCard>
    </BottomSheet>
  );
}

interface ConfirmSheetProps extends SheetProps {
  message: string;
  choices: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>[];
  cancelLabel?: string;
}

/** A question. It closes itself before it calls the chosen answer. */
export function ConfirmSheet({
  message,
  choices,
  cancelLabel,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeThenRun, runAction } = useDeferredAction(sheet.onClose);
  const buttons = (
    <>
      {choices.map((choice) => (
        <Button key={choice.label} {...choice} onPress={() => closeThenRun(choice.onPress)} />
      ))}
      <Button variant="ghost" label={cancelLabel ?? t('cancel')} onPress={sheet.onClose} />
    </>
  );
  return (
    <BottomSheet {...sheet} onClosed={runAction} footer={buttons}>
      <Text tone="muted">{message}</Text>
    </BottomSheet>
  );
}
