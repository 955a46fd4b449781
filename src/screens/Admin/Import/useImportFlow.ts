import {
  MAX_IMPORT_BYTES,
  type ImportErrorCode,
  type ImportOptions,
  type ImportReport,
} from '@curbmark/domain/imports';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PickedDocument} from '../../../capabilities/DocumentPicker';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {RootStackParams} from '../../../navigation/routes';
import {useImportFileMutation} from '../../../redux/endpoints/importEndpoints';
import {convertToFailure, ServiceError} from '../../../services/errors';

/** Errors that a choice in the columns step resolves. */
const CHOICE_ERROR_CODES: ImportErrorCode[] = [
  'ambiguousColumn',
  'ambiguousDate',
  'missingColumn',
  'reusedColumn',
  'unlistedZone',
];

/** After one of these failures, the server may have written some of the rows. */
const INTERRUPTION_CODES = ['serverError', 'timeout', 'unreachable'];

const PICK_ERROR_CODES = {tooLarge: 'documentTooLarge', unreadable: 'documentUnreadable'};

export interface ImportState {
  step: 'columns' | 'preview' | 'done';
  document: PickedDocument;
  options: ImportOptions;
  report: ImportReport;
  /** True when `options` changed after `report` was made. */
  isReportStale: boolean;
}

export interface ImportFlow {
  /** Null until a file has been read. */
  state: ImportState | null;
  failureMessage: string | null;
  isBusy: boolean;
  pickFile(): void;
  /** Reads the file again with another sheet or header row, which resets the other choices. */
  changeLayout(options: Pick<ImportOptions, 'sheet' | 'headerRowNumber'>): void;
  changeOptions(
    options: Pick<ImportOptions, 'columnMapping' | 'dateOrder' | 'unlistedZoneAction'>,
  ): void;
  showColumns(): void;
  showPreview(): void;
  importRows(): void;
}

function needsChoice({errors}: ImportReport): boolean {
  return errors.some(({code}) => CHOICE_ERROR_CODES.includes(code));
}

export function hasChoices({layout}: ImportReport): boolean {
  return layout.leadingRows.length > 0 || layout.sheetNames.length > 1;
}

export function useImportFlow(target: RootStackParams['Import']): ImportFlow {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {documentPicker} = useServices().capabilities;
  const [importFile] = useImportFileMutation();
  const [state, setState] = useState<ImportState | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const [runTransition, isBusy] = useAsyncAction(
    async (getNextState: () => Promise<ImportState | null> | ImportState | null) => {
      setFailureMessage(null);
      setState(await getNextState());
    },
    // An import continues after the user leaves the screen.
    text => (navigation.isFocused() ? setFailureMessage(text) : showToast({tone: 'danger', text})),
  );

  const currentDocument = state?.document;
  useEffect(
    () => () => {
      currentDocument?.releaseDocument();
    },
    [currentDocument],
  );

  async function checkFile(document: PickedDocument, options: ImportOptions): Promise<ImportState> {
    const report = await importFile({...target, ...options, document, dryRun: true}).unwrap();
    const step = hasChoices(report) ? 'columns' : 'preview';
    return {step, document, options, report, isReportStale: false};
  }

  async function pickFile(): Promise<ImportState | null> {
    const result = await documentPicker.pickDocument(MAX_IMPORT_BYTES);
    if (result.kind === 'cancelled') {
      return state;
    }
    if (result.kind !== 'picked') {
      throw new ServiceError(PICK_ERROR_CODES[result.kind], `pickDocument returned ${result.kind}`);
    }
    try {
      return await checkFile(result.document, {});
    } catch (error) {
      await result.document.releaseDocument();
      throw error;
    }
  }

  async function previewFile(current: ImportState): Promise<ImportState> {
    const checked = current.isReportStale
      ? await checkFile(current.document, current.options)
      : current;
    if (needsChoice(checked.report)) {
      // The field with the error may be scrolled out of view.
      showToast({tone: 'warning', text: t('admin.invalidForm')});
      return {...checked, step: 'columns'};
    }
    return {...checked, step: 'preview'};
  }

  async function importRows(current: ImportState): Promise<ImportState> {
    const {document, options} = current;
    try {
      const report = await importFile({...target, ...options, document, dryRun: false}).unwrap();
      return {...current, report, step: report.errorCount > 0 ? 'preview' : 'done'};
    } catch (error) {
      const {code, message} = convertToFailure(error);
      throw new ServiceError(
        INTERRUPTION_CODES.includes(code) ? 'importInterrupted' : code,
        message,
      );
    }
  }

  return {
    state,
    failureMessage,
    isBusy,
    pickFile: () => runTransition(pickFile),
    changeLayout: options => runTransition(() => state && checkFile(state.document, options)),
    changeOptions: options =>
      runTransition(
        () => state && {...state, options: {...state.options, ...options}, isReportStale: true},
      ),
    showColumns: () => runTransition(() => state && {...state, step: 'columns'}),
    showPreview: () => runTransition(() => state && previewFile(state)),
    importRows: () => runTransition(() => state && importRows(state)),
  };
}
