import type { BodyStyle } from '@vos/domain/catalogue/body-styles';
import { getPaintHex } from '@vos/domain/catalogue/paint';
import { useId } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { CAR_SHAPES, ROAD_Y } from './shapes';
import { Wheel } from './wheel';

export function CarDrawing({ bodyStyle, colour }: { bodyStyle: BodyStyle; colour: string }) {
  const id = useId();
  const shape = CAR_SHAPES[bodyStyle];
  const paint = getPaintHex(colour);
  const wheelY = ROAD_Y - shape.wheelRadius;

  return (
    <Svg width="100%" height="100%" viewBox="0 20 640 230">
      <Defs>
        <LinearGradient id={`${id}light`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#FFF" stopOpacity={0.34} />
          <Stop offset="0.44" stopColor="#FFF" stopOpacity={0.2} />
          <Stop offset="0.55" stopColor="#888" stopOpacity={0} />
          <Stop offset="1" stopColor="#000" stopOpacity={0.34} />
        </LinearGradient>
        <LinearGradient id={`${id}glass`} x1="0" y1="0" x2="0.25" y2="1">
          <Stop offset="0" stopColor="#55636F" />
          <Stop offset="1" stopColor="#1A2128" />
        </LinearGradient>
        <RadialGradient id={`${id}shadow`}>
          <Stop offset="0.5" stopColor="#000" stopOpacity={0.4} />
          <Stop offset="1" stopColor="#000" stopOpacity={0} />
        </RadialGradient>
        <ClipPath id={`${id}body`}>
          <Path d={shape.body} />
        </ClipPath>
      </Defs>

      <Ellipse cx={320} cy={ROAD_Y - 2} rx={316} ry={15} fill={`url(#${id}shadow)`} />
      <Path d={shape.body} fill={paint} stroke="#808890" strokeOpacity={0.45} strokeWidth={1.5} />
      <Path d={shape.body} fill={`url(#${id}light)`} />
      <G clipPath={`url(#${id}body)`}>
        <Path d={shape.doorShade} fill="#000" fillOpacity={0.12} />
        <Path d={shape.shoulder} fill="none" stroke="#FFF" strokeOpacity={0.35} strokeWidth={1.5} />
        <Path d={shape.seams} fill="none" stroke="#000" strokeOpacity={0.3} strokeWidth={1.2} />
        <Path
          d={shape.glass}
          fill={`url(#${id}glass)`}
          stroke="#12151A"
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d={shape.trim} fill="#181B1F" />
        <Path
          d={shape.headlight}
          fill="#F2F8FF"
          stroke="#181B1F"
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path
          d={shape.tailLight}
          fill="#B8323A"
          stroke="#3A1115"
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {shape.wheelXs.map((x) => (
          <Circle
            key={x}
            cx={x}
            cy={wheelY}
            r={shape.wheelRadius + 7}
            fill="#08090A"
            stroke="#000"
            strokeOpacity={0.25}
            strokeWidth={7}
          />
        ))}
      </G>
      <Path
        d={shape.handles}
        stroke="#000"
        strokeOpacity={0.38}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d={shape.mirror} fill={paint} stroke="#000" strokeOpacity={0.4} />
      {shape.wheelXs.map((x) => (
        <Wheel key={x} x={x} y={wheelY} radius={shape.wheelRadius} />
      ))}
    </Svg>
  );
}
