import { shallow } from 'zustand/vanilla/shallow';

import type { ActionContext } from '../actions/types';
import { compileEngineConfig, compileKeyMaps } from '../input/compile';
import type { AppData } from '../model/appData';
import type { KeyMap } from '../model/keyMap';

/** Caches each key map's compiled JSON, so that a change to one of 1,000 compiles only that one. */
export class EngineConfigSerializer {
  private jsonByKeyMap = new WeakMap<KeyMap, string>();
  /** What a compiled key map depends on besides the key map itself. */
  private cacheDependencies?: ActionContext & Pick<AppData, 'layouts'>;

  /** Compiles and caches those of `data.keyMaps` that are not cached yet. */
  cacheKeyMaps(data: AppData, context: ActionContext): void {
    const dependencies = { ...context, layouts: data.layouts };
    if (!shallow(this.cacheDependencies, dependencies)) this.jsonByKeyMap = new WeakMap();
    this.cacheDependencies = dependencies;

    const uncachedKeyMaps = data.keyMaps.filter((keyMap) => !this.jsonByKeyMap.has(keyMap));
    const keyMaps = compileKeyMaps({ ...data, keyMaps: uncachedKeyMaps }, context);
    uncachedKeyMaps.forEach((keyMap, index) => {
      this.jsonByKeyMap.set(keyMap, JSON.stringify(keyMaps[index]));
    });
  }

  serializeConfig(data: AppData, context: ActionContext): string {
    this.cacheKeyMaps(data, context);
    const { keyMaps: _, ...otherFields } = compileEngineConfig({ ...data, keyMaps: [] }, context);
    const keyMapsJson = data.keyMaps.map((keyMap) => this.jsonByKeyMap.get(keyMap)).join(',');
    const otherFieldsJson = JSON.stringify(otherFields).slice(1, -1);
    return `{${otherFieldsJson},"keyMaps":[${keyMapsJson}]}`;
  }
}
