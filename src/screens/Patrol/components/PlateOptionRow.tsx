import {isConfidentRead} from '@curbmark/domain/plateRead';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {StatusPill} from '../../../components/StatusPill';
import type {PlateOption} from '../../../services/plateReading/plateOptions';

interface Props {
  option: PlateOption;
  onPress(): void;
}

function OptionPill({option}: Pick<Props, 'option'>): ReactElement {
  const {t} = useTranslation();
  if (option.kind === 'otherState') {
    return (
      <StatusPill
        tone="accent"
        icon="map-marker"
        label={t('plateCamera.otherState', {state: option.state})}
      />
    );
  }
  if (option.kind === 'lookAlike') {
    return (
      <StatusPill tone="accent" icon="approximately-equal" label={t('plateCamera.lookAlike')} />
    );
  }
  // Rounded down, so that a read below the threshold never shows as 70%.
  const label = t('plateCamera.confidence', {percent: Math.floor(option.confidence * 100)});
  return isConfidentRead(option) ? (
    <StatusPill tone="success" icon="check-circle" label={label} />
  ) : (
    <StatusPill tone="warning" icon="pencil" label={label} />
  );
}

export function PlateOptionRow({option, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      title={option.plate}
      titleVariant="monoLarge"
      subtitle={option.isKnown && t('plateCamera.known')}
      trailing={<OptionPill option={option} />}
      onPress={onPress}
    />
  );
}
