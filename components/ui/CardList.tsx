import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { List, type ListProps } from './List';

export function CardList<Item>(listProps: ListProps<Item>) {
  const { space } = useTheme();
  return (
    <List
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={{ paddingBottom: space.medium }}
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
