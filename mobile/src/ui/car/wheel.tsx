import { Circle, G, Path } from 'react-native-svg';

const SPOKE_ANGLES = [10, 82, 154, 226, 298];
const DRAWN_RADIUS = 50;

export function Wheel({ x, y, radius }: { x: number; y: number; radius: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / DRAWN_RADIUS})`}>
      <Circle r={DRAWN_RADIUS} fill="#1D1F22" />
      <Circle r={43} fill="none" stroke="#2B2E32" strokeWidth={2} />
      <Circle r={35} fill="#0F1012" stroke="#B9BFC6" strokeWidth={2} />
      <Circle r={23} fill="#33373C" />
      {SPOKE_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M-5-5L-10-33L-5-34L0-15L5-34L10-33L5-5Z"
          fill="#D3D8DD"
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={7} fill="#24272B" stroke="#D3D8DD" strokeWidth={3} />
    </G>
  );
}
