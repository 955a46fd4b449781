import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PressableField} from '../../../components/fields/PressableField';
import {useFormatter} from '../../../context/LocaleContext';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useListActiveViolationCodesQuery} from '../../../redux/endpoints/referenceEndpoints';
import type {TicketControl} from './TicketControl';
import {ViolationSheet} from './ViolationSheet';

export function ViolationField({control}: {control: TicketControl}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {field, fieldState} = useController({control, name: 'violationCodeId'});
  const {data: violations = []} = useListActiveViolationCodesQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const violation = violations.find(({id}) => id === field.value);

  function selectViolation(id: string): void {
    field.onChange(id);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PressableField
        label={t('tickets.violation')}
        valueText={violation ? `${violation.code} ${violation.description}` : t('common.choose')}
        error={fieldState.error && t('tickets.violationRequired')}
        onPress={() => setIsSheetOpen(true)}>
        {violation ? (
          <>
            <AppText
              variant="input"
              numberOfLines={2}
              style={isLargeText ? styles.largeDescription : styles.description}>
              <AppText variant="button">{violation.code}</AppText> {violation.description}
            </AppText>
            <AppText variant="button">{formatAmount(violation.fineAmount)}</AppText>
          </>
        ) : (
          <AppText variant="input" color="textMuted">
            {t('common.choose')}
          </AppText>
        )}
      </PressableField>
      {isSheetOpen && (
        <ViolationSheet
          violations={violations}
          selectedId={field.value}
          onSelect={selectViolation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: {flex: 1},
  // The fine wraps below it.
  largeDescription: {width: '100%'},
});
