import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { CreateButton } from './CreateButton';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

/** A title row does not scroll, so its texts grow less than the body's. */
export const MAX_TITLE_FONT_SCALE = 1.4;
/** Fits a word of about ten letters. With less room, the actions wrap below the title. */
const MIN_TITLE_WIDTH_DP = 96;

type ScreenProps = PropsWithChildren<{
  title?: string;
  /** Shows the back arrow and the smaller title of a pushed screen. */
  onBack?(): void;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** Shows the Create button: over the body, or in the title row of a short window. */
  onCreate?(): void;
  /** Fixed content between the title row and the body. */
  header?: ReactNode;
  /** Fixed content below the body. */
  footer?: ReactNode;
  /** Pass false for a body that scrolls itself, and style that with `useContentStyle`. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** The body takes the whole width, draws under the navigation bar and applies that inset itself. */
  isFullBleed?: boolean;
}>;

/** The `contentContainerStyle` of a screen's or sheet's scrolling body. */
export function useContentStyle(): ViewStyle {
  const { space } = useTheme();
  return { paddingHorizontal: space.large, paddingBottom: space.large, gap: space.medium };
}

export function Screen({
  title,
  onBack,
  actions,
  onCreate,
  header,
  footer,
  isScrollable = true,
  isTab,
  isFullBleed,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { size } = useTheme();
  const contentStyle = useContentStyle();
  const titleFontScale = Math.min(useWindowDimensions().fontScale, MAX_TITLE_FONT_SCALE);
  const isShortWindow = useIsShortWindow();
  const createButton = onCreate && <CreateButton isFloating={!isShortWindow} onPress={onCreate} />;
  return (
    <Background
      behavior="padding"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Content
        role="main"
        style={{
          maxWidth: isFullBleed ? undefined : size.maxContentWidth,
          paddingBottom: isTab || isFullBleed ? 0 : insets.bottom,
        }}
      >
        {title !== undefined && (
          <TitleRow $wrap $justify="flex-end" $gap="tiny" $hasBackButton={onBack !== undefined}>
            {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
            <Text
              isFilling
              style={{ flexBasis: MIN_TITLE_WIDTH_DP * titleFontScale }}
              role="heading"
              variant={onBack ? 'heading' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
            <Row $gap="none">
              {actions}
              {isShortWindow && createButton}
            </Row>
          </TitleRow>
        )}
        {header ? <FixedHeader>{header}</FixedHeader> : null}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={contentStyle}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            {children}
          </ScrollView>
        ) : (
          <Column $fill $gap="none">
            {children}
          </Column>
        )}
        {!isShortWindow && createButton}
        {footer ? <FixedFooter>{footer}</FixedFooter> : null}
      </Content>
    </Background>
  );
}

const Background = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Content = styled(View)`
  flex: 1;
  align-self: center;
  width: 100%;
`;

const TitleRow = styled(Row)<{ $hasBackButton: boolean }>`
  align-content: center;
  min-height: 64px;
  padding: ${({ $hasBackButton }) => ($hasBackButton ? '8px 16px 12px 4px' : '8px 4px 8px 16px')};
`;

export const FixedHeader = styled(View)`
  gap: ${({ theme }) => theme.space.small}px;
  padding: 0px ${({ theme }) => theme.space.large}px ${({ theme }) => theme.space.medium}px;
`;

export const FixedFooter = styled(FixedHeader)`
  padding-top: ${({ theme }) => theme.space.small}px;
`;
