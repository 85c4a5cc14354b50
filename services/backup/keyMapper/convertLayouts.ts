import { PALETTE } from '../../common/palette';
import { clampToRange } from '../../common/schema';
import type { FloatingButton, FloatingLayout } from '../../model/layout';
import { LIMITS, RANGES } from '../../model/limits';
import { createTimestamp } from '../../model/timestamp';
import type { ImportNote } from '../importNote';
import { Findings } from './Findings';
import { parseRecords } from './parseRecords';
import {
  sourceButtonSchema,
  sourceLayoutSchema,
  type SourceBackup,
  type SourceButton,
} from './sourceFormat';

const SOURCE_DEFAULT_SIZE_DP = 40;
const SOURCE_DEFAULT_OPACITY = 0.5;
const UNNAMED_LAYOUT = 'Key Mapper buttons';

type SourceLayout = { uid: string; name?: string; buttons: SourceButton[] };

/** A button whose layout is missing gets an unnamed layout, so its key maps keep working. */
function groupButtonsByLayout(backup: SourceBackup, notes: ImportNote[]): SourceLayout[] {
  const layouts = new Map<string, SourceLayout>();
  for (const { record } of parseRecords(
    backup.floating_layouts,
    sourceLayoutSchema,
    'Layout',
    notes,
  )) {
    layouts.set(record.uid, { ...record, buttons: [] });
  }
  for (const { record } of parseRecords(
    backup.floating_buttons,
    sourceButtonSchema,
    'Floating button',
    notes,
  )) {
    const layout = layouts.get(record.layoutUid) ?? { uid: record.layoutUid, buttons: [] };
    layout.buttons.push(record);
    layouts.set(layout.uid, layout);
  }
  return [...layouts.values()];
}

function convertButton(source: SourceButton, findings: Findings): FloatingButton {
  const {
    text = '',
    buttonSize = SOURCE_DEFAULT_SIZE_DP,
    background_opacity: opacity = SOURCE_DEFAULT_OPACITY,
  } = source;
  const label = [...text].slice(0, LIMITS.buttonLabelLength).join('');
  if (label !== text)
    findings.addChange(`The label “${label}” was cut to ${LIMITS.buttonLabelLength} characters.`);
  return {
    id: source.uid,
    layoutId: source.layoutUid,
    label,
    xPct: clampToRange(source.x / source.displayWidth, RANGES.buttonPosition),
    yPct: clampToRange(source.y / source.displayHeight, RANGES.buttonPosition),
    sizeDp: findings.clampValue(
      `the size of “${label}”`,
      Math.round(buttonSize),
      RANGES.buttonSizeDp,
      ' dp',
    ),
    opacity: findings.clampValue(`the opacity of “${label}”`, opacity, RANGES.buttonOpacity),
    color: PALETTE[0].color,
    shape: 'CIRCLE',
  };
}

/** Converts the file's layouts and buttons, and appends what changed to `notes`. */
export function convertLayouts(backup: SourceBackup, notes: ImportNote[]): FloatingLayout[] {
  return groupButtonsByLayout(backup, notes).map((source) => {
    const findings = new Findings();
    const name = source.name || UNNAMED_LAYOUT;
    const buttons = source.buttons
      .slice(0, LIMITS.buttonsPerLayout)
      .map((button) => convertButton(button, findings));
    // It is unconfirmed whether a source position is a button's corner or its center.
    if (buttons.length > 0)
      findings.addChange(
        "Its buttons have Knurl's colour and may sit slightly off their old positions.",
      );
    notes.push(...findings.createNotes({ subject: name }));
    if (source.buttons.length > buttons.length) {
      notes.push({
        kind: 'LEFT_OUT',
        subject: name,
        message: `Only its first ${LIMITS.buttonsPerLayout} buttons fit in a layout.`,
      });
    }
    return { id: source.uid, name, buttons, createdAt: createTimestamp() };
  });
}
