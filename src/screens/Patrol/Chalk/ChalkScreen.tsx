import type {ChalkDraft} from '@curbmark/domain/chalk';
import {useState, type ReactElement} from 'react';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/routes';
import {useGetChalkFormContextQuery} from '../../../redux/endpoints/chalkEndpoints';
import {ChalkHeader} from './ChalkHeader';
import {NewMarkForm} from './NewMarkForm';
import {RecheckForm} from './RecheckForm';

/** Rechecks a vehicle that has a mark in the current zone, and marks one that has none. */
export function ChalkScreen({navigation, route}: ScreenProps<'Chalk'>): ReactElement {
  const {vehicle} = route.params;
  const query = useGetChalkFormContextQuery({vehicle, routeKey: route.key});
  const [valuesFromRecheck, setValuesFromRecheck] = useState<Partial<ChalkDraft>>();

  if (!query.data) {
    return (
      <Screen header={<ChalkHeader vehicle={vehicle} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const {timer, lastLocationText} = query.data;
  if (timer && !valuesFromRecheck) {
    return (
      <RecheckForm
        timer={timer}
        onIssueTicket={initialValues => navigation.replace('IssueTicket', {initialValues})}
        onNewMark={setValuesFromRecheck}
        onDone={() => navigation.pop()}
      />
    );
  }
  return (
    <NewMarkForm
      vehicle={vehicle}
      initialValues={valuesFromRecheck ?? {locationText: lastLocationText}}
      onSaved={() => navigation.pop()}
    />
  );
}
