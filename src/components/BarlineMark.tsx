import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

/** The app's mark: a repeat barline. */
export function BarlineMark({ size }: { size: number }): ReactElement {
  const { colors, sectionColors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect x={13} width={22} height={100} rx={3} fill={colors.textPrimary} />
      <Rect x={45} width={7} height={100} rx={2.5} fill={colors.textPrimary} />
      <Circle cx={76} cy={33} r={11} fill={sectionColors.chorus} />
      <Circle cx={76} cy={67} r={11} fill={sectionColors.chorus} />
    </Svg>
  );
}
