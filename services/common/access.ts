/** The accesses that a user grants besides the accessibility service. */
export const ACCESSES = [
  'OVERLAY',
  'LISTENER',
  'POLICY',
  'WRITE',
  'NOTIFY',
  'CALL',
  'ANSWER',
  'BT',
] as const;

export type Access = (typeof ACCESSES)[number];

export const ACCESS_LABELS: Record<Access, string> = {
  OVERLAY: 'Draw over other apps',
  LISTENER: 'Notification access',
  POLICY: 'Do Not Disturb access',
  WRITE: 'Modify system settings',
  NOTIFY: 'Show notifications',
  CALL: 'Make phone calls',
  ANSWER: 'Answer phone calls',
  BT: 'Nearby devices',
};
