import { useMemo } from 'react';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

export const SHEET_HANDLE_HEIGHT_DP = 20;

function SheetHandle() {
  return (
    <Container>
      <Grip />
    </Container>
  );
}

/** The look and gestures that every `BottomSheet` shares. */
export function useBottomSheetProps() {
  const { colors, radius } = useTheme();
  return useMemo(
    () => ({
      handleComponent: SheetHandle,
      backgroundComponent: null,
      style: {
        backgroundColor: colors.surface,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
      },
      // Sliders, canvases and lists in the content keep their own drags.
      enableContentPanningGesture: false,
      enableOverDrag: false,
      // A KeyboardAvoidingView around the sheet resizes its container.
      android_keyboardInputMode: 'adjustResize' as const,
      // The library's defaults would present the whole sheet to screen readers as one slider.
      accessible: false,
      accessibilityRole: null,
      accessibilityLabel: null,
    }),
    [colors, radius],
  );
}

const Container = styled(View)`
  align-items: center;
  justify-content: center;
  height: ${SHEET_HANDLE_HEIGHT_DP}px;
`;

const Grip = styled(View)`
  width: 36px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.line};
`;
