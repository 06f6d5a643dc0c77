import Svg, { Polygon, Rect } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';

const GEAR_POINTS =
    '41,14.1 42.6,3.6 57.4,3.6 59,14.1 69.1,18.3 77.6,12 88,22.4 81.7,30.9 85.9,41 96.4,42.6 96.4,57.4 85.9,59 ' +
    '81.7,69.1 88,77.6 77.6,88 69.1,81.7 59,85.9 57.4,96.4 42.6,96.4 41,85.9 30.9,81.7 22.4,88 12,77.6 18.3,69.1 ' +
    '14.1,59 3.6,57.4 3.6,42.6 14.1,41 18.3,30.9 12,22.4 22.4,12 30.9,18.3';

export function Logo({ size }: { size: number }) {
    const { accent, onAccent } = useTheme().colors;
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100">
            <Polygon points={GEAR_POINTS} fill={accent} stroke={accent} strokeWidth={5} strokeLinejoin="round" />
            <Rect x={31} y={31} width={38} height={38} rx={9} fill="none" stroke={onAccent} strokeWidth={7} />
            <Rect x={42} y={42} width={16} height={16} rx={3.5} fill={onAccent} />
        </Svg>
    );
}
