import Svg, {Rect} from 'react-native-svg';
import {colors} from '../assets/theme';

const LOW_PERCENT = 20;
const FULL_HEIGHT = 10;

/** Drawn, not a glyph, because the map's page has no icon font. Unknown is dashed, not empty. */
const BatteryIcon = ({
  level,
  size = 16,
}: {
  level: number | null;
  size?: number;
}) => {
  const color =
    level !== null && level <= LOW_PERCENT ? colors.danger : colors.text;
  const height = level === null ? 0 : Math.max(1, (FULL_HEIGHT * level) / 100);
  return (
    <Svg width={(size * 10) / 16} height={size} viewBox="0 0 10 16">
      <Rect x={3} width={4} height={2} fill={color} />
      <Rect
        x={0.75}
        y={2.25}
        width={8.5}
        height={13}
        rx={1.5}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeDasharray={level === null ? '2 2' : undefined}
      />
      <Rect x={2} y={13.75 - height} width={6} height={height} fill={color} />
    </Svg>
  );
};

export default BatteryIcon;
