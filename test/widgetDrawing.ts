import type { JSX } from 'react';
import { buildWidgetTree, type WidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import type { FakeWidgetHost } from '@/dev/fakes/widgetHost';

function listProps(tree: WidgetTree): Record<string, unknown>[] {
  return [tree.props as Record<string, unknown>, ...(tree.children ?? []).flatMap(listProps)];
}

/** Passes `element` through the library's tree builder, and returns what the native side would receive. */
export function inspectWidget(element: JSX.Element) {
  const allProps = listProps(buildWidgetTree(element));
  const listStrings = (key: string) =>
    allProps.map((props) => props[key]).filter((value) => typeof value === 'string');
  return { rootProps: allProps[0], allProps, texts: listStrings('text'), svgs: listStrings('svgString') };
}

export function inspectPlacedWidget(
  host: FakeWidgetHost,
  widgetId: number,
  scheme: 'light' | 'dark' = 'light',
) {
  const drawing = host.drawings.get(widgetId);
  const element = drawing && 'light' in drawing ? drawing[scheme] : null;
  if (!element) throw new Error(`widgetId ${widgetId} has no ${scheme} drawing`);
  return inspectWidget(element);
}
