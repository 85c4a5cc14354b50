import { act, screen } from '@testing-library/react-native';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } },
  persist() {},
};

/** Jest runs no layout pass. This gives every view a size, including those that mount as a result. */
export async function reportLayouts(): Promise<void> {
  const measuredViews = new Set();
  const findUnmeasuredViews = () =>
    screen.root.findAll(
      (node) => node.type === 'View' && node.props.onLayout && !measuredViews.has(node),
    );

  for (let views = findUnmeasuredViews(); views.length > 0; views = findUnmeasuredViews()) {
    views.forEach((view) => measuredViews.add(view));
    await act(async () => views.forEach((view) => view.props.onLayout(LAYOUT_EVENT)));
  }
}
