import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

type SearchFieldProps = {
  /** Also the placeholder. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
};

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <ClearSlot>
            <IconButton
              icon="x"
              label="Clear search"
              color="muted"
              iconSize={18}
              onPress={() => props.onChangeText('')}
            />
          </ClearSlot>
        )
      }
    />
  );
}

const ClearSlot = styled(View)`
  margin: -2px -14px -2px 0px;
`;
