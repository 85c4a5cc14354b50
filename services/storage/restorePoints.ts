import { z } from 'zod';

import { createId } from '../common/createId';
import { idSchema } from '../common/schema';
import { appDataSchema, type AppData } from '../model/appData';
import { createTimestamp, timestampSchema } from '../model/timestamp';
import type { PrivateFiles } from '../Services';
import { parseStoredValue, serializeStoredValue } from './storedFormat';

/** More than one, so that trying several files in a row does not discard the user's own data. */
const MAX_RESTORE_POINT_COUNT = 10;

const INDEX_FILE_NAME = 'restore-points.json';

const restorePointSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  /** The file whose restore replaced this data. Absent if an undo replaced it. */
  backupFileName: z.string().optional(),
  keyMapCount: z.number(),
  layoutCount: z.number(),
});

/** Describes a copy of all data from just before a restore or an undo. */
export type RestorePoint = z.infer<typeof restorePointSchema>;

function getDataFileName({ id }: RestorePoint): string {
  return `restore-point-${id}.json`;
}

/** Returns the newest first. */
export async function listRestorePoints(files: PrivateFiles): Promise<RestorePoint[]> {
  return parseStoredValue(await files.readText(INDEX_FILE_NAME), restorePointSchema.array()) ?? [];
}

export async function readRestorePoint(
  files: PrivateFiles,
  point: RestorePoint,
): Promise<AppData | undefined> {
  return parseStoredValue(await files.readText(getDataFileName(point)), appDataSchema);
}

export async function addRestorePoint(
  files: PrivateFiles,
  data: AppData,
  backupFileName?: string,
): Promise<RestorePoint> {
  const point = {
    id: createId(),
    createdAt: createTimestamp(),
    backupFileName,
    keyMapCount: data.keyMaps.length,
    layoutCount: data.layouts.length,
  };
  const points = [point, ...(await listRestorePoints(files))];
  await files.writeText(getDataFileName(point), serializeStoredValue(data));
  await files.writeText(INDEX_FILE_NAME, serializeStoredValue(points));
  return point;
}

/** Deletes `obsoletePoint`, and the oldest points beyond `MAX_RESTORE_POINT_COUNT`. */
export async function pruneRestorePoints(
  files: PrivateFiles,
  obsoletePoint?: RestorePoint,
): Promise<void> {
  const points = await listRestorePoints(files);
  const keptPoints = points
    .filter(({ id }) => id !== obsoletePoint?.id)
    .slice(0, MAX_RESTORE_POINT_COUNT);
  if (keptPoints.length === points.length) return;

  await files.writeText(INDEX_FILE_NAME, serializeStoredValue(keptPoints));
  for (const point of points) {
    if (!keptPoints.includes(point)) await files.deleteFile(getDataFileName(point));
  }
}
