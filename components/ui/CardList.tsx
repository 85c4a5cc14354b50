import { FlatList, View, type FlatListProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { useContentStyle } from './Screen';

/**
 * A screen's virtualised list of cards. The space between cards is a separator, which is part of a
 * cell: if the render window ends in a `gap`, FlatList finds no cell there and renders every row.
 */
export function CardList<Item>({ contentContainerStyle, ...listProps }: FlatListProps<Item>) {
  const { space } = useTheme();
  const contentStyle = useContentStyle();
  return (
    <FlatList
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={{ paddingBottom: space.medium }}
      contentContainerStyle={[contentStyle, { gap: 0 }, contentContainerStyle]}
      {...listProps}
    />
  );
}

// Drops the props that FlatList passes to a separator, which are not a view's.
function CardSeparator() {
  return <Spacer />;
}

const Spacer = styled(View)`
  height: ${({ theme }) => theme.space.medium}px;
`;
