import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, type ConfirmSheetProps} from './ConfirmSheet';
import {DiscardSheet} from './DiscardSheet';

interface Props extends ConfirmSheetProps {
  hasChanges: boolean;
}

/** A ConfirmSheet that asks before it discards typed text. */
export function FormSheet({hasChanges, onClose, ...sheetProps}: Props): ReactElement {
  const {t} = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        closesOnGesture={!hasChanges}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      />
      {isConfirmingDiscard && (
        <DiscardSheet
          cancelLabel={t('common.discard.cancel')}
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
