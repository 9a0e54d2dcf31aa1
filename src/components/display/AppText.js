import { Text } from 'react-native';
import { BAR_FONT_SCALE, colors, type } from '../../theme/index.js';

/** `kind` names a style in the theme's type, and `tone` one of its colours. */
export default function AppText({
  kind = 'body',
  tone,
  inBar,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={inBar ? BAR_FONT_SCALE : undefined}
      style={[type[kind], tone && { color: colors[tone] }, style]}
      {...props}
    />
  );
}
