import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View, type Text as NativeText } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Deferred } from './Deferred';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { List, type ListProps } from './List';
import { modalStyles, ModalWindow } from './ModalWindow';
import { FixedFooter, FixedHeader, MAX_TITLE_FONT_SCALE, useContentStyle } from './Screen';
import { SHEET_HANDLE_HEIGHT_DP, useBottomSheetProps } from './SheetHandle';
import { Text } from './Text';

/** The rest of the window keeps the screen behind in view. */
const MAX_HEIGHT_FRACTION = 0.94;
/** The default easing starts slowly, which keeps the sheet off the screen for its first frames. */
const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

type SheetProps = {
  title: string;
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isOpen?: boolean;
  onClose(): void;
  /** Controls between the title and the close button. */
  actions?: ReactNode;
  /** Fixed content between the title and the body, such as a search field. */
  header?: ReactNode;
  /** Fixed content below the body, which stays above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height, and not only that of the content. */
  isTall?: boolean;
};

function SheetFrame({
  title,
  onClose,
  actions,
  header,
  footer,
  isTall,
  children,
}: PropsWithChildren<SheetProps>) {
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<NativeText>(null);
  const hasFocusedTitleRef = useRef(false);
  const sheetProps = useBottomSheetProps();
  const insets = useSafeAreaInsets();
  const { size } = useTheme();
  const frame = useSafeAreaFrame();
  // The measured height excludes the keyboard. It is 0 until the first layout.
  const [measuredSize, handleLayout] = useLayoutSize();
  const availableHeight = measuredSize.height || frame.height;
  const maxHeight = (availableHeight - insets.top) * MAX_HEIGHT_FRACTION - SHEET_HANDLE_HEIGHT_DP;
  const marginHorizontal = Math.max(
    insets.left,
    insets.right,
    (frame.width - size.maxContentWidth) / 2,
  );

  // The window opens with the sheet off screen, where a screen reader finds nothing to focus.
  function focusTitleOnce() {
    if (hasFocusedTitleRef.current || !titleRef.current) return;
    hasFocusedTitleRef.current = true;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  function handleSwipeClose() {
    // The owner may keep the sheet mounted, for example to ask about unsaved input.
    sheetRef.current?.expand();
    onClose();
  }

  return (
    <ModalWindow label={title} onClose={onClose}>
      <View style={modalStyles.passThrough} onLayout={handleLayout}>
        <BottomSheet
          {...sheetProps}
          ref={sheetRef}
          containerStyle={{ marginHorizontal }}
          animationConfigs={ANIMATION_CONFIG}
          // An attached sheet's container clips, and focus can scroll it while the sheet slides in.
          detached
          enablePanDownToClose
          onChange={focusTitleOnce}
          onClose={handleSwipeClose}
        >
          <BottomSheetView>
            <View
              style={{
                maxHeight,
                height: isTall ? maxHeight : undefined,
                paddingBottom: insets.bottom,
              }}
            >
              <TitleRow $gap="none">
                <Text
                  isFilling
                  ref={titleRef}
                  role="heading"
                  variant="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                >
                  {title}
                </Text>
                {actions}
                <IconButton icon="x" label="Close" color="muted" onPress={onClose} />
              </TitleRow>
              {header ? <FixedHeader>{header}</FixedHeader> : null}
              {children}
              {footer ? <FixedFooter>{footer}</FixedFooter> : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </ModalWindow>
  );
}

/** A modal bottom sheet whose children scroll. Render one inside another to stack them. */
export function Sheet({ isOpen = true, children, ...frameProps }: PropsWithChildren<SheetProps>) {
  const contentStyle = useContentStyle();
  if (!isOpen) return null;
  return (
    <SheetFrame {...frameProps}>
      <ScrollView
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

type ListSheetProps<Item> = PropsWithChildren<
  Omit<SheetProps, 'isOpen' | 'isTall'> & {
    list: ListProps<Item>;
  }
>;

/** A full-height sheet around a virtualised list. `children` is for sheets stacked on it. */
export function ListSheet<Item>({ list, children, ...frameProps }: ListSheetProps<Item>) {
  return (
    <SheetFrame isTall {...frameProps}>
      <Deferred>
        <List testID="sheet-list" initialNumToRender={8} maxToRenderPerBatch={6} {...list} />
      </Deferred>
      {children}
    </SheetFrame>
  );
}

const TitleRow = styled(Row)`
  padding: 0px 4px 4px 16px;
`;
