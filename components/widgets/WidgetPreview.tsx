import { Children, isValidElement, type FunctionComponent, type ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

import { WidgetView, type WidgetViewProps } from '@/widgets/WidgetView';

function convertDimension(dimension: FlexWidgetStyle['width']) {
  if (dimension === 'match_parent') return '100%';
  return dimension === 'wrap_content' ? undefined : dimension;
}

/** Applies LinearLayout's defaults: children wrap their content, and bottom alignment is by baseline. */
function convertStyle({
  width,
  height,
  alignItems = 'flex-start',
  ...style
}: FlexWidgetStyle = {}): ViewStyle {
  return {
    ...style,
    width: convertDimension(width),
    height: convertDimension(height),
    alignItems: alignItems === 'flex-end' ? 'baseline' : alignItems,
  };
}

function convertText({ text, style = {} }: TextWidgetProps) {
  const { color, fontFamily, fontSize, height } = style;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, { color, fontFamily, fontSize, lineHeight: Number(height) }]}
    >
      {text}
    </Text>
  );
}

/** Converts the widget library's elements to React Native views. */
function convertNode(node: ReactNode): ReactNode {
  if (!isValidElement<FlexWidgetProps>(node)) return null;
  const { children, style, accessibilityLabel } = node.props;
  switch (node.type) {
    case TextWidget:
      return convertText(node.props as TextWidgetProps);
    case SvgWidget:
      return <SvgXml xml={String((node.props as SvgWidgetProps).svg)} />;
    case OverlapWidget:
      return (
        <View style={convertStyle(style)}>
          {Children.map(children, (child) => (
            <View style={StyleSheet.absoluteFill}>{convertNode(child)}</View>
          ))}
        </View>
      );
    case FlexWidget:
      return (
        <View
          {...(accessibilityLabel && { accessible: true, role: 'img', 'aria-label': accessibilityLabel })}
          style={convertStyle(style)}
        >
          {Children.map(children, convertNode)}
        </View>
      );
    default:
      return convertNode((node.type as FunctionComponent)(node.props) as ReactNode);
  }
}

/** Draws a widget as views. The library's own preview encodes a PNG per frame, which is too costly for live values. */
export function WidgetPreview(props: WidgetViewProps) {
  return <View style={props.size}>{convertNode(<WidgetView {...props} />)}</View>;
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
