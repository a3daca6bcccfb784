import type { Status, VisitDetail } from '../../../api';

/** In the order of the More sheet. */
const ACTION_NAMES = [
  'callProvider',
  'callPatient',
  'edit',
  'reopen',
  'requestRecords',
  'bookAgain',
  'takeOver',
  'transfer',
  'release',
  'markMissed',
  'cancel',
  'cancelSeries',
] as const;

export type ActionName = (typeof ACTION_NAMES)[number];

const MAX_FOOTER_ACTION_COUNT = 2;

/** The actions that the footer can show, most important last. */
const FOOTER_ACTION_NAMES: Record<Status, ActionName[]> = {
  open: ['cancel', 'edit', 'reopen', 'takeOver'],
  accepted: ['callPatient', 'callProvider', 'takeOver'],
  en_route: ['callPatient', 'callProvider', 'takeOver'],
  checked_in: ['callPatient', 'callProvider', 'takeOver'],
  completed: ['bookAgain', 'requestRecords'],
  expired: ['bookAgain', 'reopen', 'takeOver'],
  cancelled: ['callPatient', 'bookAgain'],
};

function getAvailability(request: VisitDetail, isOwner: boolean): Record<ActionName, boolean> {
  const { allowedActions, series } = request;
  const canCancel = allowedActions.includes('cancel');
  const otherRemainingCount = (series?.remainingCount ?? 0) - (canCancel ? 1 : 0);
  return {
    callProvider: request.providerPhone !== null,
    callPatient: true,
    edit: request.canEdit,
    reopen: allowedActions.includes('reopen'),
    requestRecords: isOwner && request.status === 'completed',
    bookAgain: true,
    takeOver: request.canTakeOver,
    transfer: request.canTransfer,
    release: allowedActions.includes('release'),
    markMissed: allowedActions.includes('mark_missed'),
    cancel: canCancel,
    cancelSeries: isOwner && otherRemainingCount > 0,
  };
}

/** Divides what the user may do between the footer and the More sheet. */
export function getActionLayout(
  request: VisitDetail,
  userId: string,
): { footerNames: ActionName[]; moreNames: ActionName[] } {
  const availability = getAvailability(request, request.ownerId === userId);
  const footerNames = FOOTER_ACTION_NAMES[request.status]
    .filter((name) => availability[name])
    .slice(-MAX_FOOTER_ACTION_COUNT);
  const moreNames = ACTION_NAMES.filter(
    (name) => availability[name] && !footerNames.includes(name),
  );
  return { footerNames, moreNames };
}
