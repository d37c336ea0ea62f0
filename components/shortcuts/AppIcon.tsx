import { Image, StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui';
import { RADII, type Tone } from '@/constants/design';
import { useAppIcon } from '@/hooks/shortcuts/useDeviceShortcutState';

/** The launcher icon of an installed app, or a generic tile in `tone` while there is none. */
export function AppIcon({ packageName, tone }: { packageName: string; tone: Tone }) {
  const uri = useAppIcon(packageName);
  if (!uri) return <IconTile name="application-outline" tone={tone} />;
  return <Image aria-hidden source={{ uri }} style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { width: 36, height: 36, borderRadius: RADII.control },
});
