import { formatCount } from '../services/common/format';
import { getLayoutTitle } from '../services/layouts/editLayout';
import { duplicateLayout, restoreLayout, upsertLayout } from '../services/layouts/layoutList';
import type { AppData } from '../services/model/appData';
import type { FloatingLayout } from '../services/model/layout';
import { useAppState } from './useAppState';
import { useToast } from './useToast';
import { useUpdateAppData } from './useUpdateAppData';

function countEnabledKeyMaps({ keyMaps }: AppData): number {
  return keyMaps.filter(({ enabled }) => enabled).length;
}

export function useLayoutCommands() {
  const { dataStore } = useAppState();
  const updateAppData = useUpdateAppData();
  const showToast = useToast();

  function updateLayouts(recipe: (layouts: FloatingLayout[]) => FloatingLayout[]): boolean {
    return updateAppData((data) => ({ ...data, layouts: recipe(data.layouts) }));
  }

  function describeDisabledKeyMaps(previousData: AppData): string | undefined {
    const count =
      countEnabledKeyMaps(previousData) - countEnabledKeyMaps(dataStore.getState().data);
    return count > 0 ? `${formatCount(count, 'key map')} switched off` : undefined;
  }

  function createUndoAction(previousData: AppData, layoutId: string) {
    return {
      label: 'Undo',
      onPress: () => updateAppData((data) => restoreLayout(data, previousData, layoutId)),
    };
  }

  return {
    /** Returns false if the layout exceeds a limit. */
    saveLayout(layout: FloatingLayout): boolean {
      const previousData = dataStore.getState().data;
      if (!updateLayouts((layouts) => upsertLayout(layouts, layout))) return false;
      const message = describeDisabledKeyMaps(previousData);
      if (message)
        showToast({
          title: 'Layout saved',
          message,
          action: createUndoAction(previousData, layout.id),
        });
      return true;
    },

    duplicateLayout(layout: FloatingLayout): void {
      if (updateLayouts((layouts) => duplicateLayout(layouts, layout))) {
        showToast({ title: `Duplicated “${getLayoutTitle(layout)}”` });
      }
    },

    deleteLayout(layout: FloatingLayout): void {
      const previousData = dataStore.getState().data;
      if (!updateLayouts((layouts) => layouts.filter(({ id }) => id !== layout.id))) return;
      showToast({
        title: `Deleted “${getLayoutTitle(layout)}”`,
        message: describeDisabledKeyMaps(previousData),
        action: createUndoAction(previousData, layout.id),
      });
    },
  };
}
