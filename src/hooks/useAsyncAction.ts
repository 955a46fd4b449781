import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../context/ToastContext';
import {getFailureMessage} from '../i18n/getFailureMessage';
import {convertToFailure} from '../services/errors';

type AsyncAction<Arguments extends unknown[]> = [
  runAction: (...args: Arguments) => Promise<void>,
  isRunning: boolean,
];

/**
 * Wraps a command for a button. A call during a run is ignored, and a failure goes to `onFailure`
 * or, without one, to a toast.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onFailure?: (message: string) => void,
): AsyncAction<Arguments> {
  const {t} = useTranslation();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      const text = getFailureMessage(t, convertToFailure(error));
      if (onFailure) {
        onFailure(text);
      } else {
        showToast({tone: 'danger', text});
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
