import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Toast, type ToastMessage} from '../components/Toast';

const TOAST_DURATION_MS = {success: 3000, warning: 6000, danger: 6000};

type ShowToast = (message: ToastMessage) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider');
});

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && <Toast {...message} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useContext(ToastContext);
}
