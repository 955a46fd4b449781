import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardSheet} from './DiscardSheet';

interface Props {
  hasChanges: boolean;
  onDiscard?(): void;
}

/**
 * Asks before Back or a pressed notification discards a form. After a save, leave with
 * `navigation.pop()` or `navigation.replace()`, which do not ask.
 */
export function DiscardChangesGuard({hasChanges, onDiscard}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [backAction, setBackAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (action.type === 'GO_BACK' || action.type === 'NAVIGATE') {
      setBackAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function discardChanges(action: NavigationAction): void {
    setBackAction(null);
    onDiscard?.();
    navigation.dispatch(action);
  }

  return (
    backAction && (
      <DiscardSheet
        onDiscard={() => discardChanges(backAction)}
        cancelLabel={t('common.discard.cancel')}
        onClose={() => setBackAction(null)}
      />
    )
  );
}
