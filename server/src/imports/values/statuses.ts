import {getCellText, normalizeName, type Cell} from '../files/cells';
import {Problem} from '../problems';
import {readBoolean} from './text';

type Status = 'valid' | 'expired' | 'cancelled';

const VALID_STATUS =
  /^(valid[oa]?|activ[eoa]|current|approved|issued|renewed|paid|completed?|confirmed|attending|(not)?checkedin|unused|vigente|(aprob|pag|confirm)ad[oa])$/;
const EXPIRED_STATUS = /^(expired|vencid[oa])$/;
const CANCELLED_STATUS =
  /^(order|fully)?(cancell?ed|revoked|refunded|void(ed)?|deleted|suspended|terminated|invalid|inactiv[eoa]|denied|rejected|notattending|(cancel|revoc|anul|reembols)ad[oa])$/;

/** A normalized header under which "yes" or a date means cancelled. */
export const CANCELLATION_HEADER = /^(is)?(cancell?ed|revoked|void(ed)?)(at|on|date|status)?$/;

/** Refuses an unlisted status such as "Pending", because it could mean valid or not. */
export function readStatus(cell: Cell, isCancellationColumn: boolean): Status | Problem {
  const name = normalizeName(getCellText(cell));
  if (VALID_STATUS.test(name)) {
    return 'valid';
  }
  if (EXPIRED_STATUS.test(name)) {
    return 'expired';
  }
  if (CANCELLED_STATUS.test(name) || (isCancellationColumn && /[1-9]\d{3}/.test(name))) {
    return 'cancelled';
  }
  const answer = readBoolean(cell);
  if (answer instanceof Problem) {
    return new Problem('unknownStatus');
  }
  return answer === isCancellationColumn ? 'cancelled' : 'valid';
}
