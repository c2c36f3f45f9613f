import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import { darkColors, fixedColors } from '@/constants/colors';
import { fonts } from '@/constants/typography';

const { white, brightGreen, darkGreen, darkestGreen, gold } = fixedColors;
const LANE_COUNT = 8;

/** The bend of a floodlit running track, behind the whole screen. */
export function WelcomeBackground(): ReactNode {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="light" cx={250} cy={270} r={400} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={darkestGreen} stopOpacity={0} />
          <Stop offset={0.55} stopColor={darkestGreen} stopOpacity={0.62} />
          <Stop offset={0.9} stopColor={darkestGreen} stopOpacity={1} />
        </RadialGradient>
      </Defs>
      <Rect width={390} height={844} fill="#0C5C37" />
      {range(LANE_COUNT).map((index) => (
        <Circle
          key={index}
          cx={-40}
          cy={-10}
          r={330 + index * 40}
          fill="none"
          stroke={brightGreen}
          strokeOpacity={0.36}
          strokeWidth={1.5}
        />
      ))}
      <Rect width={390} height={844} fill="url(#light)" />
    </Svg>
  );
}

function RunnerFigure(): ReactNode {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M34 132H84M16 156H96M48 180H88"
        stroke={brightGreen}
        strokeOpacity={0.5}
        strokeWidth={4}
      />
      <Path d="M186 104L146 100L120 134" stroke={darkColors.brand} strokeWidth={17} />
      <Path d="M168 176L140 222L92 232" stroke={darkColors.brand} strokeWidth={22} />
      <Path d="M172 174L222 200L204 256" stroke={brightGreen} strokeWidth={23} />
      <Path d="M194 114L171 170" stroke={brightGreen} strokeWidth={42} />
      <Path d="M202 108L228 142L262 118" stroke={brightGreen} strokeWidth={17} />
      <Circle cx={214} cy={66} r={20} fill={brightGreen} />
      <G transform="rotate(20 182 142)">
        <Rect x={160} y={127} width={44} height={30} rx={5} fill={white} />
        <Text
          x={182}
          y={148}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={17}
          fill={darkestGreen}
        >
          421
        </Text>
      </G>
    </G>
  );
}

function Callout({
  x,
  y,
  label,
  color,
}: {
  x: number;
  y: number;
  label: string;
  color: string;
}): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={126} height={36} rx={18} fill={darkGreen} stroke={color} strokeOpacity={0.55} />
      <Circle cx={19} cy={18} r={10} fill={color} />
      <Path
        d="M14.5 18.5l3 3l6 -7"
        fill="none"
        stroke={darkestGreen}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Text x={36} y={22.5} fontFamily={fonts.semiBold} fontSize={13} fill={white}>
        {label}
      </Text>
    </G>
  );
}

/** A runner in a viewfinder. It scales to fit its parent. */
export function WelcomeIllustration(): ReactNode {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 360 310"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d="M62 66V42a20 20 0 0 1 20 -20h24M254 22h24a20 20 0 0 1 20 20v24M298 244v24a20 20 0 0 1 -20 20h-24M106 288H82a20 20 0 0 1 -20 -20v-24"
        fill="none"
        stroke={white}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <RunnerFigure />
      <Callout x={12} y={48} label="Photo found" color={brightGreen} />
      <Callout x={230} y={216} label="New 5K best" color={gold} />
    </Svg>
  );
}
