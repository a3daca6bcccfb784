import type { VisitDetail } from '../../../../api';

/** A sheet is open for as long as it is mounted. */
export type RequestSheetProps = { request: VisitDetail; onClose: () => void };
