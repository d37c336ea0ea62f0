import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** The placeholder and the spoken label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
