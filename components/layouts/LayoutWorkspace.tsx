import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SHEET_HANDLE_HEIGHT_DP, useBottomSheetProps, useContentStyle } from '../ui';

const SIDE_BY_SIDE_MIN_WIDTH_DP = 540;
const COLLAPSED_CONTENT_HEIGHT_DP = 56;
const EXPANDED_PANEL_FRACTION = 0.47;

type LayoutWorkspaceProps = PropsWithChildren<{ panel: ReactNode }>;

/**
 * Lays out the canvas and the panel, which never covers it: side by side on a wide screen, and
 * otherwise in a sheet that collapses to enlarge the canvas.
 */
export function LayoutWorkspace({ panel, children }: LayoutWorkspaceProps) {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [snapIndex, setSnapIndex] = useState(1);
  const sheetProps = useBottomSheetProps();
  const contentStyle = useContentStyle();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const snapPoints = useMemo(() => {
    const collapsedHeight = SHEET_HANDLE_HEIGHT_DP + COLLAPSED_CONTENT_HEIGHT_DP + bottomInset;
    return [
      collapsedHeight,
      Math.max(collapsedHeight + 1, Math.round(height * EXPANDED_PANEL_FRACTION)),
    ];
  }, [height, bottomInset]);
  const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH_DP;
  const isCollapsed = !isSideBySide && snapIndex === 0;

  const scrollingPanel = (
    <ScrollView
      style={{
        marginBottom: bottomInset,
        maxHeight: isCollapsed ? COLLAPSED_CONTENT_HEIGHT_DP : undefined,
      }}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
    >
      {panel}
    </ScrollView>
  );

  return (
    <Container onLayout={handleLayout}>
      <CanvasArea style={{ marginBottom: isSideBySide ? bottomInset : snapPoints[snapIndex] }}>
        {width > 0 && children}
      </CanvasArea>
      {isSideBySide && <SidePanel>{scrollingPanel}</SidePanel>}
      {!isSideBySide && width > 0 && (
        <BottomSheet
          {...sheetProps}
          index={snapIndex}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          onChange={(index) => setSnapIndex(Math.max(index, 0))}
        >
          {scrollingPanel}
        </BottomSheet>
      )}
    </Container>
  );
}

const Container = styled(View)`
  flex: 1;
  flex-direction: row;
`;

const CanvasArea = styled(Container)`
  gap: ${({ theme }) => theme.space.tiny}px;
  padding: 4px 8px 12px 16px;
`;

const SidePanel = styled(View)`
  width: 300px;
  padding-top: ${({ theme }) => theme.space.large}px;
  border-top-left-radius: ${({ theme }) => theme.radius.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
