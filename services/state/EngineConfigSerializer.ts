import { shallow } from 'zustand/vanilla/shallow';

import type { ActionContext } from '../actions/types';
import { compileEngineConfig } from '../input/compile';
import type { AppData } from '../model/appData';
import type { KeyMap } from '../model/keyMap';

/** Caches each key map's compiled JSON, so that a change to one of 1,000 compiles only that one. */
export class EngineConfigSerializer {
  private jsonByKeyMap = new WeakMap<KeyMap, string>();
  /** What a compiled key map depends on besides the key map itself. */
  private cacheDependencies?: ActionContext & Pick<AppData, 'layouts'>;

  serializeConfig(data: AppData, context: ActionContext): string {
    const dependencies = { ...context, layouts: data.layouts };
    if (!shallow(this.cacheDependencies, dependencies)) this.jsonByKeyMap = new WeakMap();
    this.cacheDependencies = dependencies;

    const uncachedKeyMaps = data.keyMaps.filter((keyMap) => !this.jsonByKeyMap.has(keyMap));
    const { keyMaps, ...otherFields } = compileEngineConfig(
      { ...data, keyMaps: uncachedKeyMaps },
      context,
    );
    uncachedKeyMaps.forEach((keyMap, index) => {
      this.jsonByKeyMap.set(keyMap, JSON.stringify(keyMaps[index]));
    });

    const keyMapsJson = data.keyMaps.map((keyMap) => this.jsonByKeyMap.get(keyMap)).join(',');
    const otherFieldsJson = JSON.stringify(otherFields).slice(1, -1);
    return `{${otherFieldsJson},"keyMaps":[${keyMapsJson}]}`;
  }
}
