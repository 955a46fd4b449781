import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow} from '../../../components/ListRow';
import {PlateText} from '../../../components/PlateText';
import type {ChalkTimer} from '../../../services/chalk/chalkTimers';
import {DuePill} from './DuePill';

interface Props {
  timer: ChalkTimer;
  subtitle: string | null;
  now: Date;
}

export function ChalkTimerRow({timer: {vehicle, dueAt}, subtitle, now}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="tire"
      tone={dueAt <= now.toISOString() ? 'danger' : 'accent'}
      title={<PlateText {...vehicle} />}
      subtitle={subtitle}
      trailing={<DuePill dueAt={dueAt} now={now} />}
      onPress={() => navigation.navigate('Chalk', {vehicle})}
    />
  );
}
