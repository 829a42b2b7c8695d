import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../design-system/tokens';

/** A car and a motorcycle before the Andes, on a transparent square. */
export function RoadIllustration() {
  return (
    <Svg viewBox="0 0 350 350" width="100%" height="100%">
      <Circle cx={262} cy={176} r={74} fill={colors.surface} opacity={0.12} />
      <Circle cx={262} cy={176} r={46} fill={colors.surface} opacity={0.22} />
      <Path
        d="M0 214L52 168L84 192L142 140L214 208L258 186L350 240V350H0Z"
        fill={colors.surface}
        opacity={0.2}
      />
      <Path d="M0 246Q60 208 130 240T260 232T350 222V350H0Z" fill={colors.link} opacity={0.4} />
      <WaxPalm x={22} y={196} />
      <WaxPalm x={46} y={222} />
      <WaxPalm x={328} y={204} />
      <Rect y={306} width={350} height={44} fill={colors.inverseSurface} />
      <Path d="M-8 339H350" stroke={colors.plate} strokeWidth={2} strokeDasharray="22 18" />
      {/* The vehicles are drawn in centimetres, with y pointing up from the road. */}
      <G transform="translate(102 319) scale(0.5 -0.5)">
        <Car />
      </G>
      <G transform="translate(16 329) scale(0.54 -0.54)">
        <Motorcycle />
      </G>
    </Svg>
  );
}

function WaxPalm({ x, y }) {
  return (
    <Path
      transform={`translate(${x} ${y})`}
      d="M0 0V120M0 0Q-6-8-14-4M0 0Q6-8 14-4M0 0Q-9-1-13 7M0 0Q9-1 13 7M0 0Q-1-8-6-12M0 0Q1-8 6-12"
      fill="none"
      stroke={colors.link}
      strokeWidth={2}
      strokeLinecap="round"
    />
  );
}

function Car() {
  return (
    <>
      <Ellipse cx={228} cy={2} rx={232} ry={9} fill={colors.black} opacity={0.6} />
      <Path
        d="M52 23L14 26Q5 28 4 35C0 46 0 76 4 93C8 99 16 102 28 105C60 112 98 116 126 117C152 136 176 154 200 160C245 168 330 166 385 160L418 156L409 149L439 119C445 114 446 100 445 86C456 76 454 42 438 35L406 28L320 23Z"
        fill={colors.surface}
      />
      <Path d="M142 70C195 78 270 80 318 82C296 60 220 52 142 50Z" fill={colors.border} />
      <Path
        d="M146 113C166 131 186 148 208 153C250 159 315 157 358 152C372 148 385 141 394 134C384 125 370 120 352 118C285 115 215 113 146 113Z"
        fill={colors.inverseSurface}
      />
      <Path
        d="M196 116L222 151L240 153L214 116ZM280 118L304 153H314L290 118Z"
        fill={colors.inverseBorder}
      />
      <Path d="M250 112L255 160M349 116L339 157" stroke={colors.surface} strokeWidth={7} />
      <Path
        d="M147 112C140 98 144 76 146 38M312 38C316 62 326 82 340 92Q350 100 351 117M250 112V38M218 98H238M316 101H336"
        fill="none"
        stroke={colors.inputBorder}
        strokeWidth={2}
      />
      <Path
        d="M3 41L408 42L452 56Q449 38 438 35L406 28L320 23H52L14 26Q5 28 3 41Z"
        fill={colors.inverseBorder}
      />
      <Path d="M4 89Q14 97 36 98L62 99Q52 86 36 84Q14 81 4 89Z" fill={colors.inverseBorder} />
      <Path d="M398 111L442 115L446 98H428Q410 101 398 111Z" fill={colors.brand} />
      <Path
        d="M47 26V37A46 46 0 0 0 139 37V26ZM316 26V37A46 46 0 0 0 408 37V26Z"
        fill={colors.inverseBorder}
      />
      <Wheel x={93} radius={37} />
      <Wheel x={362} radius={37} />
    </>
  );
}

function Motorcycle() {
  return (
    <>
      <Ellipse cx={100} cy={1} rx={100} ry={6} fill={colors.black} opacity={0.6} />
      <Wheel x={32} radius={30} />
      <Wheel x={167} radius={30} />
      <Path d="M70 72H134L126 26H86Q72 40 70 72Z" fill={colors.inverseBorder} />
      <Path
        d="M32 30L64 100L74 110L88 107M167 30L122 36M100 25L134 27L184 48"
        fill="none"
        stroke={colors.inputBorder}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M106 82Q134 78 150 90L188 98L184 86L110 70Z" fill={colors.plateText} />
      <Path
        d="M62 90Q86 108 112 82L140 78L196 94L188 80L132 62L100 66L76 54ZM10 58Q32 74 56 58Q32 64 10 58ZM58 102L42 90L44 76L56 78Z"
        fill={colors.plate}
      />
    </>
  );
}

function Wheel({ x, radius }) {
  const centre = { cx: x, cy: radius };
  return (
    <>
      <Circle {...centre} r={radius} fill={colors.black} />
      <Circle {...centre} r={radius * 0.66} fill={colors.border} />
      <Circle
        {...centre}
        r={radius * 0.4}
        fill="none"
        stroke={colors.inverseSurface}
        strokeWidth={radius * 0.34}
        strokeDasharray={[radius * 0.33, radius * 0.173]}
      />
    </>
  );
}
