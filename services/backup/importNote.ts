/** One line of an import's report. `subject` names the key map or layout for the user. */
export type ImportNote = {
  kind: 'CHANGED' | 'SWITCHED_OFF' | 'LEFT_OUT';
  subject: string;
  keyMapId?: string;
  message: string;
};
