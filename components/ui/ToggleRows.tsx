import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'isDimmed' | 'aria-label'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the switch; the track only shows its state. */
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
        <View
          style={[
            styles.track,
            isChecked
              ? {
                  backgroundColor: colors.primaryButton,
                  borderColor: colors.primaryButton,
                  alignItems: 'flex-end',
                }
              : { backgroundColor: colors.inset, borderColor: colors.muted },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: isChecked ? colors.onButton : colors.muted }]} />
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
  track: {
    width: 44,
    height: 26,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: 13,
  },
  thumb: { width: 18, height: 18, borderRadius: 9 },
});
