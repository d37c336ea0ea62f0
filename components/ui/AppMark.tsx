import { SvgXml } from 'react-native-svg';

import { APP_ICON_SVG } from '@/constants/design';

export function AppMark({ size }: { size: number }) {
  return <SvgXml xml={APP_ICON_SVG} width={size} height={size} />;
}
