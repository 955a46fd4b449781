import {useState} from 'react';
import {generateId} from '../services/generateId';

/** The ID of `record`, or a new ID that lasts as long as the form, so a repeated save is harmless. */
export function useRecordId(record: {id: string} | undefined): string {
  const [newId] = useState(generateId);
  return record?.id ?? newId;
}
