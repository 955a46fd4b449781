import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {generateId} from '../services/generateId';

/**
 * The ID of `record`, or a new ID that lasts as long as the form, so a repeated save is harmless.
 * The new ID is kept in the route's params, so a form that reopens after a restart has it too.
 */
export function useRecordId(record: {id: string} | undefined): string {
  const navigation = useNavigation();
  const params: {newId?: string} | undefined = useRoute().params;
  const [newId] = useState(() => params?.newId ?? generateId());
  useEffect(() => navigation.dispatch(CommonActions.setParams({newId})), [navigation, newId]);
  return record?.id ?? newId;
}
