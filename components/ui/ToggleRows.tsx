import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'isDimmed' | 'aria-label'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({
  isChecked,
  onChange,
  ...rowProps
}: ToggleRowProps & Pick<ListRowProps, 'icon' | 'tone'>) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isChecked}
            trackColor={{ false: colors.muted, true: colors.primaryButton }}
            thumbColor={colors.onButton}
          />
        </View>
      }
    />
  );
}

export function CheckboxRow({
  isChecked,
  onChange,
  ...rowProps
}: ToggleRowProps & Pick<ListRowProps, 'trailing'>) {
  const { tones } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? tones.accent : tones.neutral}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The whole row is the control.
  indicator: { pointerEvents: 'none' },
});
