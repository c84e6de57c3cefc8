import type { Schemas, SchoolClass } from '@/api/types';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme/tokens';

type NotificationKind = Schemas['Notification']['kind'];

interface KindDetails {
  icon: IconName;
  tone: Tone;
  getRoute: (recordId: string, schoolClass: SchoolClass) => string;
}

const getDueRoute = (dueId: string) => `/due/${dueId}`;
const getEventRoute = (eventId: string) => `/event/${eventId}`;
const getChildRoute = (childId: string) => `/child/${childId}`;
const getOpenClaimRoute = (claimId: string) => `/claims?claimId=${claimId}`;
const getAnnouncementRoute = (announcementId: string) => `/announcement/${announcementId}`;

/** A settled claim has no screen of its own, and may cover several siblings. */
function getSettledClaimRoute(_claimId: string, { ownChildren }: SchoolClass): string {
  const [child, sibling] = ownChildren;
  return child && !sibling ? getChildRoute(child.id) : '/dues';
}

const KINDS: Record<NotificationKind, KindDetails> = {
  due_created: { icon: 'wallet-outline', tone: 'success', getRoute: getDueRoute },
  deadline_approaching: { icon: 'alarm-outline', tone: 'warning', getRoute: getDueRoute },
  payment_reminder: { icon: 'notifications-outline', tone: 'warning', getRoute: getDueRoute },
  claim_received: { icon: 'hourglass-outline', tone: 'info', getRoute: getOpenClaimRoute },
  claim_confirmed: { icon: 'checkmark-done', tone: 'success', getRoute: getSettledClaimRoute },
  claim_rejected: { icon: 'close-circle-outline', tone: 'danger', getRoute: getSettledClaimRoute },
  bank_account_changed: { icon: 'card-outline', tone: 'warning', getRoute: () => '/class-details' },
  child_linked: { icon: 'link-outline', tone: 'neutral', getRoute: getChildRoute },
  child_link_requested: { icon: 'person-add-outline', tone: 'info', getRoute: () => '/children' },
  child_link_approved: { icon: 'happy-outline', tone: 'success', getRoute: getChildRoute },
  announcement_posted: { icon: 'megaphone-outline', tone: 'info', getRoute: getAnnouncementRoute },
  event_created: { icon: 'calendar-outline', tone: 'info', getRoute: getEventRoute },
  event_changed: { icon: 'calendar-outline', tone: 'warning', getRoute: getEventRoute },
  event_cancelled: { icon: 'calendar-clear-outline', tone: 'danger', getRoute: getEventRoute },
  sign_up_received: { icon: 'bus-outline', tone: 'info', getRoute: getEventRoute },
  sign_up_confirmed: { icon: 'bus-outline', tone: 'success', getRoute: getEventRoute },
  sign_up_declined: { icon: 'bus-outline', tone: 'danger', getRoute: getEventRoute },
};

const UNKNOWN_KIND: KindDetails = {
  icon: 'notifications-outline',
  tone: 'neutral',
  getRoute: () => '/',
};

/** The server may send a kind that was added after this version of the app was installed. */
export function getKindDetails(kind: string): KindDetails {
  return KINDS[kind as NotificationKind] ?? UNKNOWN_KIND;
}
